import { ConfigVarName, ConfigVarValue, type ConfigVar } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnswer } from '../../account/useAnswer';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EvenRow } from '../../components/EvenRow';
import { Field } from '../../components/Field';
import { KeyboardAwareScrollView } from '../../components/keyboard';
import { useColumnStyle } from '../../components/useColumnStyle';
import { describeFailure } from '../../services/api/failure';
import { useInForeground } from '../../services/foreground';
import { MONO_FONT, space } from '../../theme';
import { useOpenApp } from '../apps/OpenApp';
import { useCodeField } from '../console/input/useCodeField';
import { slipIn } from './configEdits';

export interface Draft {
  /** Without one, the user names a new config var. */
  name?: string;
  /** What has been entered for it before. */
  value?: string | null | undefined;
}

interface ConfigEditorProps {
  draft: Draft;
  vars: ConfigVar[];
  /** The user has typed something that leaving would lose. */
  onTouch: () => void;
  /** An undefined value leaves the config var as Heroku has it. */
  onSave: (name: string, value: string | null | undefined) => void;
}

/** Edits one config var. Nothing is sent from here: the edit joins the others, which make one release. */
export function ConfigEditor({ draft, vars, onTouch, onSave }: ConfigEditorProps): ReactNode {
  const { id } = useOpenApp();
  const [existing] = useState(vars.find((each) => each.name === draft.name));
  const current = useAnswer(
    async (client) =>
      existing && (await client.getConfigValue({ app: id, query: { name: existing.name } })).value,
  );
  const [typedName, setTypedName] = useState(draft.name ?? '');
  const [typedValue, setTypedValue] = useState(draft.value ?? undefined);
  const [wasTried, setTried] = useState(false);
  const [isHidden, setHidden] = useState(false);
  if (!useInForeground() && !isHidden) setHidden(true);

  const name = typedName.trim();
  // A browser's field turns CRLF into LF, so a value that uses CRLF gets it back when it is saved.
  const usesCrlf = current.value?.includes('\r\n');
  const value = typedValue ?? (isHidden ? undefined : current.value?.replaceAll('\r\n', '\n')) ?? '';
  const placeholder = isHidden
    ? 'Hidden. Type or paste a new value.'
    : current.value === undefined
      ? 'Loading the value'
      : '';
  const nameProblem = ConfigVarName.safeParse(name).error?.issues[0]?.message;
  const valueProblem = ConfigVarValue.safeParse(value).error?.issues[0]?.message;
  const namesake = !existing && vars.find((each) => each.name.toUpperCase() === name.toUpperCase())?.name;
  const slip = slipIn(value);
  const valueField = useCodeField(value, (text) => {
    setTypedValue(text);
    onTouch();
  });

  /** People type or paste a whole `NAME=value` here. The field takes several lines so that a paste keeps its breaks. */
  function changeName(text: string): void {
    const [, before, after] = /^\s*(?:export\s+)?([^\s=]+)(?:[ ]*=|\n$)([^]*)$/.exec(text) ?? [];
    setTypedName(before ?? text);
    if (after) setTypedValue(after);
    if (before) valueField.ref.current?.focus();
    onTouch();
  }

  function save(): void {
    setTried(true);
    if (nameProblem || valueProblem) return;
    const saved = usesCrlf ? value.replace(/\r?\n/g, '\r\n') : value;
    onSave(name, existing && (typedValue === undefined || saved === current.value) ? undefined : saved);
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={72}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useColumnStyle()}
    >
      {draft.name === undefined && (
        <Field
          label="Name"
          autoFocus
          multiline
          numberOfLines={1}
          autoCapitalize="characters"
          autoComplete="off"
          value={typedName}
          onChangeText={changeName}
          error={wasTried ? nameProblem : undefined}
          hint={namesake ? `The app already has ${namesake}.` : undefined}
          style={[styles.code, styles.name]}
        />
      )}
      <Field
        label={draft.name ? `Value of ${draft.name}` : 'Value'}
        multiline
        autoFocus={draft.name !== undefined && !existing}
        importantForAutofill="no"
        smartInsertDelete={false}
        placeholder={existing && !current.failure && typedValue === undefined ? placeholder : undefined}
        {...valueField}
        error={valueProblem}
        hint={existing?.addon ? `The add-on ${existing.addon} sets this, and may set it again.` : undefined}
        style={[styles.code, styles.value]}
      />
      {slip && (
        <Banner
          tone="caution"
          message={slip.message}
          action={slip.fix && { label: slip.fix.label, onPress: () => setTypedValue(slip.fix?.value) }}
        />
      )}
      <EvenRow>
        {existing && <Button label="Remove" look="plain" onPress={() => onSave(name, null)} />}
        <Button label="Done" onPress={save} />
      </EvenRow>
      {current.failure && (
        <Banner tone="danger" title="Couldn’t load the value" message={describeFailure(current.failure)} />
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: MONO_FONT },
  name: { paddingVertical: space.md - 1 },
  value: { height: 112, textAlignVertical: 'top' },
});
