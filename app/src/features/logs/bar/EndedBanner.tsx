import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { describeFailure, RATE_LIMIT_REST_MS } from '../../../services/api/failure';
import { useIsWithin } from '../../../services/time';
import { useDeviceSelector } from '../../../session/store';
import { space } from '../../../theme';
import { useLog, useLogStream } from '../stream/useLog';

export const EndedBanner = memo(function EndedBanner(): ReactNode {
  const { reconnect } = useLogStream();
  const ended = useLog((log) => (log.status === 'ended' ? log : undefined));
  const { failure, endedAt, history } = ended ?? {};
  const offline = useDeviceSelector((state) => state.connectivity.reach === 'offline');
  const resting = useIsWithin(RATE_LIMIT_REST_MS, failure?.kind === 'rate_limited' ? endedAt : undefined);
  if (!ended) return null;

  const wayOn = history
    ? 'Reconnect to go on from the last line.'
    : 'Reconnect for new lines. Heroku keeps none that you missed.';
  const isRefusal = failure && ['forbidden', 'not_found', 'refused'].includes(failure.kind);
  const reason = [failure && describeFailure(failure), !isRefusal && wayOn].filter(Boolean).join(' ');
  return (
    <Banner
      tone="caution"
      icon={offline ? 'wifi-off' : 'alert-triangle'}
      title="Stream ended"
      message={offline ? 'Offline' : reason}
      action={{ label: 'Reconnect', onPress: reconnect, disabled: offline || resting }}
      style={styles.banner}
    />
  );
});

const styles = StyleSheet.create({ banner: { marginHorizontal: space.sm, marginBottom: space.sm } });
