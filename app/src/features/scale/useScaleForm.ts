import type { FormationEntry } from '@heroku-management/contract';
import { useState } from 'react';
import type { Read } from '../../account/useRead';
import { useDetail } from '../apps/api';
import { scalableProcesses } from '../apps/health';
import { useOpenApp } from '../apps/OpenApp';
import { wasMade } from '../changes/changesSlice';
import { withIntent, type ScaleStep } from '../changes/intents';
import { useChange, type ChangeControl } from '../changes/useChange';
import { differing, quantityProblem, questionAbout, stepsFor, updatesFor, type Edit } from './scalePlan';

export interface ScaleForm {
  read: Read;
  processes: FormationEntry[] | undefined;
  /** Cached numbers cannot be edited until Heroku has confirmed them, or a step of one could undo a colleague's ten. */
  isEditable: boolean;
  editOf(entry: FormationEntry): Edit;
  edit(entry: FormationEntry, fields: Edit): void;
  steps: ScaleStep[];
  isValid: boolean;
  applyState: ChangeControl['state'];
  apply(): Promise<void>;
}

export function useScaleForm(): ScaleForm {
  const app = useOpenApp();
  const read = useDetail(app.id);
  const { state, unsettled, make } = useChange('scale');
  const [edits, setEdits] = useState(new Map<string, Edit>());
  const [wasCurrent, setWasCurrent] = useState(false);
  if (read.isCurrent && !wasCurrent) setWasCurrent(true);

  const formation = read.value?.formation ?? [];
  const sending = state.busy && unsettled && withIntent({ formation }, unsettled.intent).formation;

  function editOf({ type }: FormationEntry): Edit {
    const sent = sending && sending.find((entry) => entry.type === type);
    return sent ? { quantity: String(sent.quantity), size: sent.size } : (edits.get(type) ?? {});
  }
  const steps = stepsFor(formation, editOf);

  async function apply(): Promise<void> {
    const change = await make(
      { kind: 'scale', steps },
      async (client, id) =>
        void (await client.updateFormation({ app: id, body: { updates: updatesFor(steps) } })),
      questionAbout(app.name, steps),
    );
    if (change && wasMade(change)) setEdits(new Map());
  }

  return {
    read,
    processes: read.value && scalableProcesses(formation),
    isEditable: wasCurrent && !state.busy,
    editOf,
    edit: (entry, fields) =>
      setEdits((before) =>
        new Map(before).set(entry.type, differing(entry, { ...before.get(entry.type), ...fields })),
      ),
    steps,
    isValid: formation.every((entry) => !quantityProblem(entry, editOf(entry))),
    applyState: state,
    apply,
  };
}
