import { useState, type ReactNode } from 'react';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { KeyboardAwareScrollView } from '../components/keyboard';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { useColumnStyle } from '../components/useColumnStyle';
import { NothingLoaded, RefreshButton, StaleBanner } from '../features/requests/ReadStatus';
import { ProcessCard } from '../features/scale/ProcessCard';
import { describeChanges } from '../features/scale/scalePlan';
import { SizeSheet, useSizes } from '../features/scale/SizeSheet';
import { useScaleForm } from '../features/scale/useScaleForm';
import type { ScreenProps } from '../navigation/routes';
import { space } from '../theme';

export function ScaleScreen({ route }: ScreenProps<'Scale'>): ReactNode {
  const { appName } = route.params;
  const form = useScaleForm(appName);
  const sizes = useSizes(appName);
  const [sizingType, setSizingType] = useState<string>();
  const { fresh, changes } = form;
  const sizing = fresh?.processes.find(({ type }) => type === sizingType);

  return (
    <>
      <ScreenHeader title="Scale" subtitle={appName}>
        <RefreshButton read={form.read} label="Refresh formation" />
      </ScreenHeader>
      <KeyboardAwareScrollView
        bottomOffset={space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useColumnStyle()}
      >
        {fresh ? (
          <StaleBanner read={form.read} cachedAt={fresh.readAt} />
        ) : (
          <NothingLoaded read={form.read} subject="the formation" />
        )}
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
        {form.problem && <Banner tone="danger" message={form.problem} />}
        {Boolean(fresh?.processes.length) && (
          <Button
            label="Apply"
            {...form.applyState}
            disabled={changes.length === 0 || !form.isValid}
            onPress={form.apply}
          />
        )}
        {changes.length > 0 && form.isValid && (
          <Text variant="caption" color="muted" style={{ textAlign: 'center' }}>
            {`Scales ${describeChanges(changes)}`}
          </Text>
        )}
      </KeyboardAwareScrollView>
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
