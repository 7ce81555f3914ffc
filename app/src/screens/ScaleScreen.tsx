import { useState, type ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { KeyboardAwareScrollView } from '../components/keyboard';
import { ScreenHeader } from '../components/ScreenHeader';
import { useColumnStyle } from '../components/useColumnStyle';
import { NothingLoaded, ReadProblem, RefreshButton } from '../account/ReadStatus';
import { useOpenApp } from '../features/apps/OpenApp';
import { APPLY_BAR_CLEARANCE, ApplyBar } from '../features/scale/ApplyBar';
import { ProcessCard } from '../features/scale/ProcessCard';
import { SizeSheet, useSizes } from '../features/scale/SizeSheet';
import { useScaleForm } from '../features/scale/useScaleForm';

export function ScaleScreen(): ReactNode {
  const { id, name: appName } = useOpenApp();
  const form = useScaleForm();
  const sizes = useSizes(id);
  const [sizingType, setSizingType] = useState<string>();
  const { processes } = form;
  const sizing = processes?.find(({ type }) => type === sizingType);

  return (
    <>
      <ScreenHeader title="Scale" subtitle={appName}>
        <RefreshButton read={form.read} label="Refresh formation" />
      </ScreenHeader>
      <KeyboardAwareScrollView
        bottomOffset={APPLY_BAR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useColumnStyle()}
      >
        {processes ? (
          <ReadProblem read={form.read} />
        ) : (
          <NothingLoaded read={form.read} subject="the formation" />
        )}
        {processes?.map((entry) => (
          <ProcessCard
            key={entry.type}
            entry={entry}
            edit={form.editOf(entry)}
            disabled={!form.isEditable}
            onEdit={(fields) => form.edit(entry, fields)}
            onChooseSize={() => setSizingType(entry.type)}
          />
        ))}
        {processes?.length === 0 && (
          <EmptyState
            icon="cpu"
            title="Nothing to scale"
            message="Process types appear once the app has been deployed."
          />
        )}
      </KeyboardAwareScrollView>
      {Boolean(processes?.length) && <ApplyBar form={form} />}
      {sizing && (
        <SizeSheet
          {...sizes}
          type={sizing.type}
          size={form.editOf(sizing).size ?? sizing.size}
          onChoose={(size) => form.edit(sizing, { size })}
          onClose={() => setSizingType(undefined)}
        />
      )}
    </>
  );
}
