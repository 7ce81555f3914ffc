import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { StatusDot } from '../../../components/StatusDot';
import { Text } from '../../../components/Text';
import { useAccountSelector } from '../../../account/store';
import { usePalette, type Tone } from '../../../theme';
import { selectLogs } from '../stream/followLogs';
import { useReadable } from './useReadable';

interface StreamStatusProps {
  appName: string;
  /** How many lines had arrived when the view was paused. */
  pausedAt: number | undefined;
}

/** What "Paused · 9999 new" needs. It must not wrap, since a taller bar would move the paused lines. */
const FULL_WIDTH = 124;

const shortCount = (count: number): string => (count < 10_000 ? `${count}` : `${Math.floor(count / 1000)}k`);

export const StreamStatus = memo(function StreamStatus({ appName, pausedAt }: StreamStatusProps): ReactNode {
  const status = useAccountSelector((state) => selectLogs(state, appName).status);
  const received = useReadable(
    useAccountSelector((state) => (pausedAt === undefined ? 0 : selectLogs(state, appName).buffer.received)),
  );
  const unseen = pausedAt === undefined ? undefined : shortCount(Math.max(0, received - pausedAt));

  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);

  let [tone, words]: [Tone | undefined, string] = ['healthy', 'Live'];
  if (status === 'connecting') [tone, words] = [undefined, 'Connecting'];
  else if (status === 'ended') [tone, words] = ['danger', 'Not live'];
  else if (unseen !== undefined) [tone, words] = ['caution', `Paused · ${unseen} new`];
  const brief = tone === 'caution' && width < FULL_WIDTH * fontScale;

  return (
    <View style={styles.status} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {brief ? <Icon name="pause" size={12} color={palette.tones.caution.dot} /> : <StatusDot tone={tone} />}
      <Text
        testID="log-status"
        accessibilityLabel={brief ? words : undefined}
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.words}
      >
        {brief ? `${unseen} new` : words}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
