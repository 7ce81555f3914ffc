import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { describeFailure, RATE_LIMIT_REST_MS } from '../../../services/api/failure';
import { useIsWithin } from '../../../services/time';
import { useDeviceSelector } from '../../../session/store';
import { useAccountSelector } from '../../../account/store';
import { space } from '../../../theme';
import { selectLogs } from '../stream/followLogs';

interface EndedBannerProps {
  appName: string;
  onReconnect: () => void;
}

export const EndedBanner = memo(function EndedBanner({ appName, onReconnect }: EndedBannerProps): ReactNode {
  const ended = useAccountSelector((state) => selectLogs(state, appName).status === 'ended');
  const failure = useAccountSelector((state) => selectLogs(state, appName).failure);
  const endedAt = useAccountSelector((state) => selectLogs(state, appName).endedAt);
  const offline = useDeviceSelector((state) => state.connectivity.reach === 'offline');
  const resting = useIsWithin(RATE_LIMIT_REST_MS, failure?.kind === 'rate_limited' ? endedAt : undefined);
  if (!ended) return null;

  const reason = failure ? describeFailure(failure) : 'Reconnect to go on from the last line.';
  return (
    <Banner
      tone="caution"
      icon={offline ? 'wifi-off' : 'alert-triangle'}
      title="Stream ended"
      message={offline ? 'Offline' : reason}
      action={{ label: 'Reconnect', onPress: onReconnect, disabled: offline || resting }}
      style={styles.banner}
    />
  );
});

const styles = StyleSheet.create({ banner: { marginHorizontal: space.sm, marginBottom: space.sm } });
