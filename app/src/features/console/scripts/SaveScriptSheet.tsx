import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { isSameName, type SavedScript } from './savedScripts';
import { useSavedScripts } from './useSavedScripts';

interface SaveScriptSheetProps {
  script: SavedScript;
  onSaved(script: SavedScript): void;
  onClose(): void;
}

export function SaveScriptSheet({ script, onSaved, onClose }: SaveScriptSheetProps): ReactNode {
  const { scripts, save } = useSavedScripts();
  const [name, setName] = useState(script.name);
  const [error, setError] = useState<string>();

  async function submit(): Promise<void> {
    const named = { ...script, name };
    const refusal = await save(named);
    setError(refusal);
    if (!refusal) onSaved(named);
  }

  return (
    <Sheet title="Save script" onClose={onClose}>
      <Field
        label="Name"
        hint="The script stays on this device until you sign out. It is not encrypted, so leave secrets out of it."
        error={error}
        // A sheet's content is drawn a render late, which would make a controlled field lose its caret.
        defaultValue={script.name}
        onChangeText={(text) => setName(text.trim().replace(/\s+/g, ' '))}
        onSubmitEditing={submit}
        autoComplete="off"
        enterKeyHint="done"
      />
      <Button
        label={scripts.some((saved) => isSameName(saved.name, name)) ? 'Replace the saved script' : 'Save'}
        onPress={submit}
      />
    </Sheet>
  );
}
