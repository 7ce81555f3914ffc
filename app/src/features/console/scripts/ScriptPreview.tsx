import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ArmedButton } from '../../../components/ArmedButton';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { EvenRow } from '../../../components/EvenRow';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextBox } from '../../../components/TextBox';
import { useObserved } from '../../../services/Observable';
import { toastFailure, toastSuccess } from '../../../services/toast';
import { counted } from '../../../services/words';
import { MONO_FONT, space, TOUCH_TARGET } from '../../../theme';
import { useOpenApp } from '../../apps/OpenApp';
import type { ConsoleController } from '../ConsoleController';
import type { ConsoleState } from '../consoleState';
import { MAX_INPUT_LENGTH, sendable, TOO_LONG, withoutFinalBreaks } from '../input/fieldEdit';
import { useCodeField } from '../input/useCodeField';
import type { SavedScript } from './savedScripts';
import { SaveScriptSheet } from './SaveScriptSheet';
import { useSavedScripts } from './useSavedScripts';

/** The text that the preview opens with. It has a name if it is a saved script. */
export interface Draft {
  text: string;
  name?: string;
  onRun?(): void;
}

interface ScriptPreviewProps {
  controller: ConsoleController;
  draft: Draft;
  onClose(): void;
}

function warningFor({ phase, lineInUse, busy }: ConsoleState): string | undefined {
  if (phase !== 'connected') return undefined;
  if (lineInUse && busy)
    return 'The script would be joined to text that you typed. Clearing that sends Ctrl-C to the running command.';
  if (lineInUse) return 'The script would be joined to the text at the prompt, so clear that first.';
  return busy ? 'A command is running, and may read these lines as its input.' : undefined;
}

/** Shows a paste or a saved script exactly as it will be sent, and lets the user edit, save and run it. */
export function ScriptPreview({ controller, draft, onClose }: ScriptPreviewProps): ReactNode {
  const appName = useOpenApp().name;
  const confirm = useConfirm();
  const { remove } = useSavedScripts();
  const state = useObserved(controller);
  const { modes } = useObserved(controller.terminal);
  /** This is the text as it was opened or last saved. */
  const [original, setOriginal] = useState(draft);
  const [edited, setEdited] = useState(draft.text);
  const [isNaming, setNaming] = useState(false);
  const hasRun = useRef(false);

  const shown = sendable(edited, modes);
  const script = withoutFinalBreaks(shown);
  const field = useCodeField(shown, (text) =>
    text.length > MAX_INPUT_LENGTH ? toastFailure(TOO_LONG) : setEdited(text),
  );
  const isConnected = state.phase === 'connected';
  const warning = warningFor(state);

  async function cancel(): Promise<void> {
    const question = { title: 'Discard your changes?', message: 'They have not been saved.' };
    if (edited === original.text || (await confirm({ ...question, confirmLabel: 'Discard' }))) onClose();
  }
  usePreventRemove(true, () => void cancel());

  function run(): void {
    if (hasRun.current) return;
    hasRun.current = controller.type(script, 'return');
    if (!hasRun.current) return toastFailure('The console is not connected, so nothing was sent.');
    draft.onRun?.();
    onClose();
  }

  function saved({ name }: SavedScript): void {
    setOriginal({ name, text: edited });
    setNaming(false);
    toastSuccess(`Saved as “${name}”`);
  }

  async function deleteSaved(name: string): Promise<void> {
    const question = { title: `Delete “${name}”?`, message: 'This device holds its only copy.' };
    if (!(await confirm({ ...question, confirmLabel: 'Delete' }))) return;
    const refusal = await remove(name);
    if (refusal) toastFailure(refusal);
    else onClose();
  }

  const { name } = original;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="heading">
            {script ? `Run ${counted(script.split('\n').length, 'line')} on ${appName}?` : 'New script'}
          </Text>
          {name !== undefined && (
            <Text variant="caption" color="muted">
              {name}
            </Text>
          )}
        </View>
        {name !== undefined && (
          <IconButton icon="trash-2" label="Delete script" onPress={() => deleteSaved(name)} />
        )}
        <IconButton icon="save" label="Save script" disabled={!script} onPress={() => setNaming(true)} />
      </View>
      <TextBox {...field} aria-label="Script" multiline boxStyle={styles.box} style={styles.code} />
      {warning !== undefined && <Banner tone="caution" message={warning} />}
      <EvenRow>
        <Button label="Cancel" look="plain" onPress={cancel} />
        {isConnected && state.lineInUse ? (
          <Button label="Clear the line" look="caution" onPress={() => controller.type('', 'interrupt')} />
        ) : (
          <ArmedButton
            label="Run"
            icon="play"
            blockedBy={!isConnected ? 'Not connected' : script ? undefined : 'Nothing to run'}
            onPress={run}
          />
        )}
      </EvenRow>
      {isNaming && (
        <SaveScriptSheet
          script={{ name: name ?? '', text: withoutFinalBreaks(edited) }}
          onSaved={saved}
          onClose={() => setNaming(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  box: { flexGrow: 1, height: 2 * TOUCH_TARGET, alignItems: 'stretch' },
  code: { fontFamily: MONO_FONT, textAlignVertical: 'top' },
});
