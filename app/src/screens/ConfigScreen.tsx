import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { ageOf, NothingLoaded, ReadProblem, RefreshButton, usePullToRefresh } from '../account/ReadStatus';
import { ApplyBar } from '../components/ApplyBar';
import { Banner } from '../components/Banner';
import { useConfirm } from '../components/Confirm';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ListCell } from '../components/ListCell';
import { ScreenHeader } from '../components/ScreenHeader';
import { SearchField } from '../components/SearchField';
import { useColumnStyle } from '../components/useColumnStyle';
import { useOpenApp } from '../features/apps/OpenApp';
import { ConfigEditor, type Draft } from '../features/config/ConfigEditor';
import { findVars, missingConfigVar, verbFor } from '../features/config/configEdits';
import { ConfigRow } from '../features/config/ConfigRow';
import { useConfigForm } from '../features/config/useConfigForm';
import { useLogSummary } from '../features/logs/summary/useLogSummary';
import { counted } from '../services/words';

export function ConfigScreen(): ReactNode {
  const app = useOpenApp();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const column = useColumnStyle();
  const { read, newestVersion, edits, edit, applyState, refusal, apply } = useConfigForm();
  const refreshControl = usePullToRefresh(read);
  const [search, setSearch] = useState('');
  const [draft, setDraft] = useState<Draft & { isTouched?: true }>();
  const vars = read.value;
  const rows = findVars(vars ?? [], edits, search);

  const mayDiscard = (): Promise<boolean> =>
    confirm({
      title: 'Discard your edits?',
      message: applyState.busy
        ? 'They are being sent. If Heroku refuses them, they will be lost.'
        : 'Edits that have not been applied will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
  async function closeEditor(): Promise<void> {
    if (!draft?.isTouched || (await mayDiscard())) setDraft(undefined);
  }
  usePreventRemove(edits.size > 0 || draft !== undefined, async ({ data: { action } }) => {
    if (draft && ['GO_BACK', 'POP'].includes(action.type)) return closeEditor();
    if ((edits.size === 0 && !draft?.isTouched) || (await mayDiscard())) navigation.dispatch(action);
  });

  if (draft && vars) {
    return (
      <>
        <ScreenHeader
          title={vars.some(({ name }) => name === draft.name) ? 'Edit a config var' : 'Add a config var'}
          subtitle={app.name}
        />
        <ConfigEditor
          draft={draft}
          vars={vars}
          onTouch={() => setDraft({ ...draft, isTouched: true })}
          onSave={(name, value) => {
            edit(name, value);
            setSearch('');
            setDraft(undefined);
          }}
        />
      </>
    );
  }

  return (
    <>
      <ScreenHeader title="Config vars" subtitle={app.name}>
        <IconButton icon="plus" label="Add a config var" disabled={!vars} onPress={() => setDraft({})} />
        <RefreshButton read={read} label="Refresh config vars" />
      </ScreenHeader>
      {!vars ? (
        <NothingLoaded read={read} subject="the config vars" />
      ) : (
        <>
          <View style={[column, { flexGrow: 0, paddingBottom: column.paddingTop }]}>
            <SearchField label="Search config vars" value={search} onChangeText={setSearch} />
          </View>
          <FlatList
            data={rows}
            keyExtractor={({ name }) => name}
            renderItem={({ item: { name, addon, isNew }, index }) => (
              <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
                <ConfigRow
                  key={newestVersion}
                  name={name}
                  addon={addon}
                  verb={edits.has(name) ? verbFor(edits.get(name)!, !isNew) : undefined}
                  onEdit={() => setDraft({ name, value: edits.get(name) })}
                  onUndo={() => edit(name, undefined)}
                />
              </ListCell>
            )}
            initialNumToRender={16}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, { gap: 0 }]}
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title={search ? 'No config var has that in its name' : 'No config vars yet'}
              />
            }
          />
          <MissingVarHint
            names={[...edits.keys(), ...vars.map(({ name }) => name)]}
            onAdd={(name) => setDraft({ name })}
          />
          <ApplyBar
            plan={
              edits.size > 0
                ? `${counted(edits.size, 'change')}, not applied yet`
                : (ageOf(read) ?? 'No changes')
            }
            isReady={edits.size > 0}
            state={applyState}
            refusal={refusal}
            onApply={apply}
          >
            <ReadProblem read={read} />
          </ApplyBar>
        </>
      )}
    </>
  );
}

/** Offers to add the config var that the app's leading failure names. */
function MissingVarHint({ names, onAdd }: { names: string[]; onAdd: (name: string) => void }): ReactNode {
  const column = useColumnStyle();
  const name = missingConfigVar(useLogSummary().leading?.title ?? '');
  if (!name || names.includes(name)) return null;
  return (
    <View style={[column, { flexGrow: 0, paddingBottom: column.gap }]}>
      <Banner
        tone="caution"
        message={`The logs say that ${name} is missing.`}
        action={{ label: 'Add it', onPress: () => onAdd(name) }}
      />
    </View>
  );
}
