import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useKeyboardLift } from '../../components/useKeyboardHeight';
import { makeStyles, MAX_CONTENT_WIDTH, space } from '../../theme';
import { describeSteps } from '../changes/intents';
import type { ScaleForm } from './useScaleForm';

/** About the bar's height, which a field being typed in must stay clear of. */
export const APPLY_BAR_CLEARANCE = 96;

/** Always in view: below any number of process types, and above a number pad, which has no Return on iOS. */
export function ApplyBar({ form }: { form: ScaleForm }): ReactNode {
  const styles = useStyles();
  const homeBarHeight = useSafeAreaInsets().bottom;
  const lift = Math.max(0, useKeyboardLift() - homeBarHeight);
  const ready = form.isValid && form.steps.length > 0;
  const idle = form.isValid ? 'No changes' : 'A number needs correcting';

  return (
    <View style={[styles.bar, { paddingBottom: homeBarHeight, transform: [{ translateY: -lift }] }]}>
      <View style={styles.row}>
        <Text color={ready ? 'text' : 'muted'} style={styles.plan}>
          {ready ? `Scales ${describeSteps(form.steps)}` : idle}
        </Text>
        <Button
          label="Apply"
          look={ready ? 'primary' : 'plain'}
          {...form.applyState}
          disabled={!ready}
          onPress={form.apply}
        />
      </View>
    </View>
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
  plan: { flex: 1, minWidth: 0 },
}));
