import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useDeviceSelector } from '../../../session/store';
import { makeStyles, radius, space, usePalette } from '../../../theme';
import { useObserved } from '../../../services/Observable';
import type { TerminalLink } from './TerminalLink';
import { TerminalView } from './TerminalView';

interface TerminalPaneProps {
  link: TerminalLink;
  /** Drawn over the terminal, which stays beneath so that it can be measured before a dyno starts. */
  cover: ReactNode;
  /** Explains a terminal that is blank. */
  note: string | undefined;
}

export function TerminalPane({ link, cover, note }: TerminalPaneProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette().terminal;
  const fontSize = useDeviceSelector((state) => state.preferences.consoleFontSize);
  const { following } = useObserved(link);
  useEffect(() => link.setLook({ fontSize, colors }), [link, fontSize, colors]);

  return (
    <View style={styles.pane}>
      <TerminalView link={link} covered={Boolean(cover)} />
      {note !== undefined && !cover && (
        <Text color="muted" style={styles.note}>
          {note}
        </Text>
      )}
      {!following && !cover && (
        <IconButton
          icon="arrow-down"
          label="Jump to the prompt"
          active
          onPress={() => link.post({ type: 'follow' })}
          style={styles.jump}
        />
      )}
      {cover && <View style={styles.cover}>{cover}</View>}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  pane: { flex: 1, backgroundColor: palette.terminal.background },
  note: { position: 'absolute', top: '40%', left: space.lg, right: space.lg, textAlign: 'center' },
  jump: { position: 'absolute', right: space.md, bottom: space.md, borderRadius: radius.pill },
  cover: { position: 'absolute', inset: 0, backgroundColor: palette.page },
}));
