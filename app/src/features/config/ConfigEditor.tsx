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
import { MONO_FONT } from '../../theme';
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

  const name = typedName.trim();
  const value = typedValue ?? current.value ?? '';
  const nameProblem = ConfigVarName.safeParse(name).error?.issues[0]?.message;
  const valueProblem = ConfigVarValue.safeParse(value).error?.issues[0]?.message;
  const namesake = !existing && vars.find((each) => each.name.toUpperCase() === name.toUpperCase())?.name;
  const slip = slipIn(value);
  const valueField = useCodeField(value, (text) => {
    setTypedValue(text);
    onTouch();
  });

  function changeName(text: string): void {
    // People paste a whole line of a .env file here.
    const [, pastedName, pastedValue] = /^\s*(?:export\s+)?([^\s=]+)=([^]*)$/.exec(text) ?? [];
    setTypedName(pastedName ?? text);
    if (pastedValue) setTypedValue(pastedValue);
    onTouch();
  }

  function save(): void {
    setTried(true);
    if (nameProblem || valueProblem) return;
    onSave(name, existing && (typedValue === undefined || typedValue === current.value) ? undefined : value);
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
          autoCapitalize="characters"
          autoComplete="off"
          value={typedName}
          onChangeText={changeName}
          error={wasTried ? nameProblem : undefined}
          hint={namesake ? `The app already has ${namesake}.` : undefined}
          style={styles.code}
        />
      )}
      <Field
        label={draft.name ? `Value of ${draft.name}` : 'Value'}
        multiline
        autoFocus={draft.name !== undefined && !existing}
        importantForAutofill="no"
        smartInsertDelete={false}
        placeholder={
          existing && current.value === undefined && !current.failure ? 'Loading the value' : undefined
        }
        {...valueField}
        error={valueProblem}
        hint={existing?.addon && `The add-on ${existing.addon} sets this, and may set it again.`}
        style={[styles.code, styles.value]}
      />
      {slip && (
        <Banner
          tone="caution"
          message={slip.message}
          action={{ label: slip.fixLabel, onPress: () => setTypedValue(slip.fixed) }}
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
  value: { height: 112, textAlignVertical: 'top' },
});
