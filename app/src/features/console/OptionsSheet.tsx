import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EvenRow } from '../../components/EvenRow';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { copyText } from '../../services/clipboard';
import { shareText } from '../../services/share';
import { toastFailure } from '../../services/toast';
import { useDeviceDispatch, useDeviceSelector } from '../../session/store';
import { CONSOLE_FONT_SIZES, preferencesChanged } from '../../session/preferencesSlice';
import { useOpenApp } from '../apps/OpenApp';
import { SavedScriptList } from './scripts/SavedScriptList';
import type { Draft } from './scripts/ScriptPreview';

interface OptionsSheetProps {
  /** Undefined before a console has printed anything. */
  readTranscript: (() => Promise<string>) | undefined;
  onPreview(draft: Draft): void;
  onClose(): void;
}

export function OptionsSheet({ readTranscript, onPreview, onClose }: OptionsSheetProps): ReactNode {
  const appName = useOpenApp().name;
  const dispatch = useDeviceDispatch();
  const size = useDeviceSelector((state) => state.preferences.consoleFontSize);
  const resize = (step: number): void => void dispatch(preferencesChanged({ consoleFontSize: size + step }));

  function handOut(send: (text: Promise<string>) => Promise<void>): void {
    onClose();
    if (readTranscript)
      send(readTranscript()).catch(() => toastFailure('The output could not be handed over.'));
  }

  return (
    <Sheet title="Console options" onClose={onClose}>
      <Row spread>
        <Text variant="label">Type size</Text>
        <Row>
          <IconButton
            icon="minus"
            label="Smaller type"
            disabled={size <= CONSOLE_FONT_SIZES.min}
            onPress={() => resize(-1)}
          />
          <Text aria-live="polite" variant="heading">
            {size}
          </Text>
          <IconButton
            icon="plus"
            label="Larger type"
            disabled={size >= CONSOLE_FONT_SIZES.max}
            onPress={() => resize(1)}
          />
        </Row>
      </Row>
      <EvenRow>
        <Button
          label="Copy all"
          icon="copy"
          look="plain"
          disabled={!readTranscript}
          onPress={() => handOut(copyText)}
        />
        <Button
          label="Share"
          icon="share"
          look="plain"
          disabled={!readTranscript}
          onPress={() => handOut(async (text) => shareText(`${appName}-console.txt`, await text))}
        />
      </EvenRow>
      <Text variant="caption" color="muted">
        To copy a part, press and hold the output.
      </Text>
      <SavedScriptList
        onOpen={(draft) => {
          onClose();
          onPreview(draft);
        }}
      />
    </Sheet>
  );
}
