import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListCellProps extends ViewProps {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One row's share of a card. Neighbours look like one card with rules, and a long list can still draw only some. */
export function ListCell({ isFirst, isLast, style, ...props }: ListCellProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.cell, isFirst && styles.first, isLast && styles.last, style]} />;
}

interface RowWords {
  title: string;
  note?: string | undefined;
  noteColor?: TextColor | undefined;
}

/** A title over a note, with a control or an icon at the end. */
export function RowContent({
  title,
  note,
  noteColor = 'muted',
  children,
}: RowWords & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {note !== undefined && (
          <Text variant="caption" color={noteColor} numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface RowButtonProps extends RowWords, Omit<TouchableProps, 'children'> {
  icon?: IconName;
  /** Disables the row, and says why in place of the note. */
  blockedBy?: string | undefined;
}

export function RowButton({
  title,
  note,
  noteColor,
  icon = 'chevron-right',
  blockedBy,
  ...props
}: RowButtonProps): ReactNode {
  const { muted } = usePalette();
  return (
    <Touchable
      aria-label={[title, blockedBy ?? note].filter(Boolean).join(', ')}
      disabled={blockedBy !== undefined}
      fadesWhenDisabled={false}
      {...props}
    >
      <RowContent title={title} note={blockedBy ?? note} noteColor={noteColor}>
        {!blockedBy && <Icon name={icon} color={muted} />}
      </RowContent>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  cell: {
    justifyContent: 'center',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.cardBorder,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopColor: palette.cardBorder,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, borderBottomWidth: 1 },
  row: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1, paddingVertical: space.sm },
}));
