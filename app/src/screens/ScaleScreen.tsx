import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { KeyboardAwareScrollView } from '../components/keyboard';
import { ScreenHeader } from '../components/ScreenHeader';
import { useColumnStyle } from '../components/useColumnStyle';
import { NothingLoaded, RefreshButton, StaleBanner } from '../features/requests/ReadStatus';
import { APPLY_BAR_CLEARANCE, ApplyBar } from '../features/scale/ApplyBar';
import { ProcessCard } from '../features/scale/ProcessCard';
import { SizeSheet, useSizes } from '../features/scale/SizeSheet';
import { useScaleForm } from '../features/scale/useScaleForm';
import type { ScreenProps } from '../navigation/routes';

export function ScaleScreen({ route }: ScreenProps<'Scale'>): ReactNode {
  const { appName } = route.params;
  const form = useScaleForm(appName);
  const sizes = useSizes(appName);
  const [sizingType, setSizingType] = useState<string>();
  const { fresh, problem } = form;
  const sizing = fresh?.processes.find(({ type }) => type === sizingType);

  const page = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useEffect(() => {
    if (problem) page.current?.scrollTo({ y: 0, animated: false });
  }, [problem]);

  return (
    <>
      <ScreenHeader title="Scale" subtitle={appName}>
        <RefreshButton read={form.read} label="Refresh formation" />
      </ScreenHeader>
      <KeyboardAwareScrollView
        ref={page}
        bottomOffset={APPLY_BAR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useColumnStyle()}
      >
        {fresh ? (
          <StaleBanner read={form.read} cachedAt={fresh.readAt} />
        ) : (
          <NothingLoaded read={form.read} subject="the formation" />
        )}
        {problem && <Banner tone="danger" message={problem} />}
        {fresh?.processes.map((entry) => (
          <ProcessCard
            key={entry.type}
            entry={entry}
            edit={form.editOf(entry)}
            disabled={form.applyState.busy}
            onEdit={(fields) => form.edit(entry, fields)}
            onChooseSize={() => setSizingType(entry.type)}
          />
        ))}
        {fresh?.processes.length === 0 && (
          <EmptyState
            icon="cpu"
            title="Nothing to scale"
            message="Process types appear once the app has been deployed."
          />
        )}
      </KeyboardAwareScrollView>
      {Boolean(fresh?.processes.length) && <ApplyBar form={form} />}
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
