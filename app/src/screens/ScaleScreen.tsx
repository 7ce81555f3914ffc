import type { ReactNode } from 'react';
import { ageOf, NothingLoaded, ReadProblem, RefreshButton } from '../account/ReadStatus';
import { ApplyBar } from '../components/ApplyBar';
import { EmptyState } from '../components/EmptyState';
import { KeyboardAwareScrollView } from '../components/keyboard';
import { ScreenHeader } from '../components/ScreenHeader';
import { useColumnStyle } from '../components/useColumnStyle';
import { useOpenApp } from '../features/apps/OpenApp';
import { describeSteps } from '../features/changes/intents';
import { ProcessCard } from '../features/scale/ProcessCard';
import { describeCost } from '../features/scale/scalePlan';
import { useScaleForm } from '../features/scale/useScaleForm';

/** About the Apply bar's height, which a field being typed in must stay clear of. */
const APPLY_BAR_CLEARANCE = 96;

export function ScaleScreen(): ReactNode {
  const app = useOpenApp();
  const form = useScaleForm();
  const { read, processes, steps } = form;
  const isReady = form.isValid && steps.length > 0;
  const idle = form.isValid ? (ageOf(read) ?? 'No changes') : 'A number needs correcting';

  return (
    <>
      <ScreenHeader title="Scale" subtitle={app.name}>
        <RefreshButton read={read} label="Refresh formation" />
      </ScreenHeader>
      <KeyboardAwareScrollView
        bottomOffset={APPLY_BAR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useColumnStyle()}
      >
        {!processes && <NothingLoaded read={read} subject="the formation" />}
        {processes?.map((entry) => (
          <ProcessCard
            key={entry.type}
            entry={entry}
            isCurrent={read.isCurrent}
            edit={form.editOf(entry)}
            disabled={!form.isEditable}
            onEdit={(fields) => form.edit(entry, fields)}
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
      {processes && (
        <ApplyBar
          plan={isReady ? `Scales ${describeSteps(steps, app)}` : idle}
          note={isReady ? describeCost(steps) : undefined}
          isReady={isReady}
          state={form.applyState}
          refusal={form.refusal}
          onApply={form.apply}
        >
          <ReadProblem read={read} />
        </ApplyBar>
      )}
    </>
  );
}
