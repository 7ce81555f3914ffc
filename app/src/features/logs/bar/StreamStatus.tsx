import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusDot } from '../../../components/StatusDot';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../store/hooks';
import type { Tone } from '../../../theme';
import { selectLogs } from '../stream/followLogs';
import { useReadable } from './useReadable';

interface StreamStatusProps {
  appName: string;
  /** How many lines had arrived when the view was paused. */
  pausedAt: number | undefined;
}

const shortCount = (count: number): string => (count < 10_000 ? `${count}` : `${Math.floor(count / 1000)}k`);

export const StreamStatus = memo(function StreamStatus({ appName, pausedAt }: StreamStatusProps): ReactNode {
  const status = useAppSelector((state) => selectLogs(state, appName).status);
  const received = useReadable(
    useAppSelector((state) => (pausedAt === undefined ? 0 : selectLogs(state, appName).buffer.received)),
  );
  const unseen = pausedAt === undefined ? undefined : shortCount(Math.max(0, received - pausedAt));

  let [tone, words]: [Tone | undefined, string] = ['healthy', 'Live'];
  if (status === 'connecting') [tone, words] = [undefined, 'Connecting'];
  else if (status === 'ended') [tone, words] = ['danger', 'Not live'];
  else if (unseen !== undefined) [tone, words] = ['caution', `Paused · ${unseen} new`];

  return (
    <View style={styles.status}>
      <StatusDot tone={tone} />
      <Text testID="log-status" variant="caption" color="muted" numberOfLines={2} style={styles.words}>
        {words}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
