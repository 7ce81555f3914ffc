import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useDeviceDispatch } from './store';
import { makeStyles, space, useLayout } from '../theme';
import { continueInBrowser } from './browserThunks';
import { useStepState } from './useStepState';

export function BrowserButton(): ReactNode {
  const styles = useStyles();
  const dispatch = useDeviceDispatch();
  const state = useStepState('browser', 'ticket');
  const { short } = useLayout();
  return (
    <>
      <Button
        label="Continue in browser"
        icon="external-link"
        {...state}
        onPress={() => dispatch(continueInBrowser())}
      />
      {!short && (
        <View aria-hidden style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="caption" color="muted">
            or
          </Text>
          <View style={styles.rule} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginVertical: -space.xs },
  rule: { flex: 1, height: 1, backgroundColor: palette.divider },
}));
