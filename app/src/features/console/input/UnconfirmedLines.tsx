import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useObserved } from '../../../services/Observable';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../theme';
import { keepFocusProps } from './fieldPlatform';
import { isDoubted, textOf, type SentLines } from './SentLines';

const LONGEST_SHOWN = 200;

interface UnconfirmedLinesProps {
  sentLines: SentLines;
  onTakeBack(text: string): void;
}

/** Shows what was sent and not confirmed, until it is confirmed or the user deals with it. */
export function UnconfirmedLines({ sentLines, onTakeBack }: UnconfirmedLinesProps): ReactNode {
  const styles = useStyles();
  const lines = useObserved(sentLines).lines.filter(isDoubted);
  if (lines.length === 0) return null;
  return (
    <View {...keepFocusProps} role="alert" style={styles.strip}>
      <View style={styles.words}>
        <Text variant="label" color="caution">
          {lines.every(({ fate }) => fate === 'lost')
            ? 'Never reached the dyno'
            : 'Not confirmed, but may run'}
        </Text>
        <Text variant="mono" color="caution" numberOfLines={1}>
          {textOf(lines).slice(0, LONGEST_SHOWN).replaceAll('\n', ' ⏎ ')}
        </Text>
      </View>
      <Touchable onPress={() => onTakeBack(sentLines.takeDoubted())} style={styles.action}>
        <Text variant="label" color="caution" style={styles.actionLabel}>
          Take back
        </Text>
      </Touchable>
      <IconButton icon="x" label="Forget the unconfirmed text" onPress={() => sentLines.takeDoubted()} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.tones.caution.fill,
  },
  words: { flex: 1, paddingVertical: space.xs },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: space.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
