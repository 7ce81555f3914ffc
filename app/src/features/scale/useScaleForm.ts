import type { FormationEntry } from '@heroku-management/contract';
import { useId, useState } from 'react';
import { useConfirm } from '../../components/Confirm';
import { useAppDispatch, type AppThunk } from '../../store/hooks';
import { formationLoaded } from '../apps/appsSlice';
import { countedWrite, expectDynoChange, readLatest } from '../apps/appThunks';
import { scalableProcesses } from '../apps/dynoHealth';
import { useRead, type Read } from '../requests/useRead';
import type { RequestState } from '../requests/useRequestState';
import { describeWriteFailure, useWrite } from '../requests/useWrite';
import {
  changeFor,
  describeChanges,
  quantityProblem,
  questionAbout,
  type Change,
  type Edit,
} from './scalePlan';

export interface ScaleForm {
  read: Read;
  /** Read from Heroku since the screen opened, and never from the cache. */
  fresh: { processes: FormationEntry[]; readAt: number } | undefined;
  editOf(entry: FormationEntry): Edit;
  edit(entry: FormationEntry, fields: Edit): void;
  changes: Change[];
  isValid: boolean;
  /** Why the last Apply failed. */
  problem: string | undefined;
  applyState: RequestState;
  apply(): Promise<void>;
}

export function useScaleForm(appName: string): ScaleForm {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [fresh, setFresh] = useState<ScaleForm['fresh']>();
  const [edits, setEdits] = useState(new Map<string, Edit>());
  const [problem, setProblem] = useState<string>();

  function show(formation: FormationEntry[]): void {
    setFresh({ processes: scalableProcesses(formation), readAt: Date.now() });
    dispatch(formationLoaded({ appName, formation }));
  }

  const load: AppThunk = async () => show(await dispatch(readLatest((api) => api.getFormation(appName))));
  const read = useRead(`formation:${appName}:${useId()}`, load, () => true);
  const [applyState, write] = useWrite(`scale:${appName}`);

  const editOf = ({ type }: FormationEntry): Edit => edits.get(type) ?? {};
  const processes = fresh?.processes ?? [];
  const changes = processes.flatMap((entry) => changeFor(entry, editOf(entry)) ?? []);

  async function apply(): Promise<void> {
    const appId = changes[0]?.from.appId;
    const question = questionAbout(appName, changes);
    if (!appId || (question && !(await confirm(question)))) return setEdits(new Map());

    setProblem(undefined);
    const outcome = await write({
      reread: load,
      async send() {
        show(
          await dispatch(
            countedWrite((api) =>
              api.updateFormation(
                appId,
                changes.map(({ update }) => update),
              ),
            ),
          ),
        );
        setEdits(new Map());
        dispatch(expectDynoChange(appName));
        return `Scaled ${appName}: ${describeChanges(changes)}`;
      },
    });
    if (outcome.result !== 'failed') return;
    setProblem(describeWriteFailure(outcome.failure));
    if (outcome.failure.kind === 'refused' || outcome.failure.kind === 'forbidden') {
      // Heroku does not promise that a refused batch changed nothing.
      setEdits(new Map());
      read.refresh();
    }
  }

  return {
    read,
    fresh,
    editOf,
    edit: (entry, fields) =>
      setEdits((before) => new Map(before).set(entry.type, { ...before.get(entry.type), ...fields })),
    changes,
    isValid: processes.every((entry) => !quantityProblem(entry, editOf(entry))),
    problem,
    applyState,
    apply,
  };
}
