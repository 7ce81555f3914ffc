import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { counted } from '../../../services/words';
import { space, TOUCH_TARGET } from '../../../theme';

interface ErrorCountProps {
  count: number;
  onPress: () => void;
}

export const ErrorCount = memo(function ErrorCount({ count, onPress }: ErrorCountProps): ReactNode {
  return (
    <Touchable aria-label={`Summary, ${counted(count, 'error')}`} onPress={onPress} style={styles.target}>
      <Pill label={String(count)} icon="alert-circle" tone={count > 0 ? 'danger' : undefined} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: space.xs,
  },
});
