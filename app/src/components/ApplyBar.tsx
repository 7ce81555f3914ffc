import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, MAX_CONTENT_WIDTH, space } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

interface ApplyBarProps {
  /** What Apply would do, or why it cannot. */
  plan: string;
  note?: string | undefined;
  isReady: boolean;
  state: { busy: boolean; blockedBy: string | undefined };
  /** Why the last Apply changed nothing. */
  refusal: string | undefined;
  onApply: () => void;
  /** Notices stand above the bar, where they move none of the form's controls. */
  children: ReactNode;
}

/** Stays in view beneath a form of any length, and above a number pad, which has no Return on iOS. */
export function ApplyBar({
  plan,
  note,
  isReady,
  state,
  refusal,
  onApply,
  children,
}: ApplyBarProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <ScrollView style={styles.notices} contentContainerStyle={styles.noticeList}>
        {children}
        {isReady && refusal !== undefined && <Banner tone="danger" title="Not applied" message={refusal} />}
      </ScrollView>
      <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
        <View style={styles.row}>
          <View style={styles.plan}>
            <Text color={isReady ? 'text' : 'muted'} numberOfLines={3}>
              {plan}
            </Text>
            {note !== undefined && (
              <Text variant="caption" color="muted">
                {note}
              </Text>
            )}
          </View>
          <Button
            label="Apply"
            look={isReady ? 'primary' : 'plain'}
            {...state}
            disabled={!isReady}
            onPress={onApply}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.page,
  },
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: 160, marginBottom: space.xs },
  noticeList: { gap: space.xs, paddingHorizontal: space.lg },
  plan: { flex: 1, minWidth: 0 },
}));
