import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { EvenRow } from '../../../components/EvenRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { makeStyles, radius, space } from '../../../theme';
import { ArmedButton } from '../../../components/ArmedButton';

/** Of the window's height, so that the buttons stay in view under a long paste. */
const PREVIEW_SHARE = 0.4;

interface PasteSheetProps {
  appName: string;
  text: string;
  send(): void;
  discard(): void;
}

export function PasteSheet({ appName, text, send, discard }: PasteSheetProps): ReactNode {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * PREVIEW_SHARE;
  return (
    <Sheet title={`Run ${text.split('\n').length} lines on ${appName}?`} dragByHandleOnly onClose={discard}>
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        role="group"
        aria-label="Pasted text"
        style={[styles.preview, { maxHeight }]}
      >
        <Text variant="mono" style={styles.code}>
          {text}
        </Text>
      </ScrollView>
      <EvenRow>
        <Button label="Cancel" look="plain" onPress={discard} />
        <ArmedButton label="Run" icon="play" onPress={send} />
      </EvenRow>
    </Sheet>
  );
}

const useStyles = makeStyles((palette) => ({
  preview: { borderRadius: radius.control, backgroundColor: palette.field },
  code: { padding: space.md },
}));
