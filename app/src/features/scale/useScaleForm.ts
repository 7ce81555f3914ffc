import type { FormationEntry } from '@heroku-management/contract';
import { useState } from 'react';
import { ageOf } from '../../account/ReadStatus';
import type { Read } from '../../account/useRead';
import { useDetail } from '../apps/api';
import { scalableProcesses } from '../apps/health';
import { useOpenApp } from '../apps/OpenApp';
import { withIntent, type ScaleStep } from '../changes/intents';
import type { ChangeControl } from '../changes/useChange';
import { isMet, quantityProblem, stepsFor, withEdit, type Edit, type Edits } from './scalePlan';
import { useScaling, useSizes } from './useScaling';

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
  refusal: string | undefined;
  apply(): Promise<void>;
}

const numbersOf = ({ quantity, size }: ScaleStep['from']): string => `${quantity} × ${size}`;

export function useScaleForm(): ScaleForm {
  const app = useOpenApp();
  const read = useDetail(app.id);
  const sizes = useSizes().value ?? [];
  const { state, unsettled, refusal, scale } = useScaling();
  const [edits, setEdits] = useState<Edits>(new Map());
  // By process type: the numbers that were on the screen when the user last edited it.
  const [seen, setSeen] = useState<Record<string, string>>({});

  const formation = read.value?.formation ?? [];
  const sending = state.busy && unsettled && withIntent({ formation }, unsettled.intent).formation;
  // An edit that Heroku has come to match, as after a lost answer, is done with.
  const met = formation.find((entry) => isMet(entry, edits.get(entry.type)));
  if (met) setEdits(withEdit(edits, formation, met, {}));

  function editOf({ type }: FormationEntry): Edit {
    const sent = sending && sending.find((entry) => entry.type === type);
    return sent ? { quantity: String(sent.quantity), size: sent.size } : (edits.get(type) ?? {});
  }
  const steps = stepsFor(formation, editOf, sizes);
  const moved = steps.find(({ type, from }) => (seen[type] ?? numbersOf(from)) !== numbersOf(from));
  const doubt = read.isCurrent
    ? moved && `Since your edit, ${moved.type} has been scaled to ${numbersOf(moved.from)}.`
    : `${ageOf(read)}. Someone may have scaled the app since.`;

  return {
    read,
    processes: read.value && scalableProcesses(formation),
    isEditable: (read.isCurrent || steps.length > 0) && !state.busy && !app.viewOnlyLabel,
    editOf,
    edit(entry, fields) {
      setEdits((before) => withEdit(before, formation, entry, fields));
      setSeen({ ...seen, [entry.type]: numbersOf(entry) });
    },
    steps,
    isValid: formation.every((entry) => !quantityProblem(entry, editOf(entry))),
    applyState: state,
    refusal,
    async apply() {
      if (await scale(steps, { doubt })) setEdits(new Map());
    },
  };
}
