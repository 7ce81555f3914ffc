import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { describeFailure } from '../../../services/api/describeFailure';
import { useAppSelector } from '../../../store/hooks';
import { space } from '../../../theme';
import { RECONNECT_KEY, selectLogs } from '../stream/followLogs';

interface EndedBannerProps {
  appName: string;
  onReconnect: () => void;
}

export const EndedBanner = memo(function EndedBanner({ appName, onReconnect }: EndedBannerProps): ReactNode {
  const ended = useAppSelector((state) => selectLogs(state, appName).status === 'ended');
  const failure = useAppSelector((state) => selectLogs(state, appName).failure);
  const offline = useAppSelector((state) => state.connectivity.reach === 'offline');
  const resting = useAppSelector((state) => state.requests[RECONNECT_KEY] === 'rateLimited');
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
