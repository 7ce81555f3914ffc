import type { DynoSize } from '@heroku-management/contract';
import { routeRead } from '../../account/api';
import { useRead, type Read } from '../../account/useRead';
import { useDetail } from '../apps/api';
import { useOpenApp } from '../apps/OpenApp';
import { wasMade } from '../changes/changesSlice';
import type { ScaleStep } from '../changes/intents';
import { useChange, type ChangeControl } from '../changes/useChange';
import { needsQuestion, questionAbout, updatesFor } from './scalePlan';

const dynoSizes = routeRead('listSizes');

export const useSizes = (): Read<DynoSize[]> =>
  useRead(dynoSizes, { app: useOpenApp().id }, { reuseMs: 3_600_000 });

interface ScaleOptions {
  alwaysAsk?: boolean;
  /** Why the user may be wrong about today's numbers. It becomes a warning in the question. */
  doubt?: string | undefined;
}

/** `scale` asks first where the change calls for that, and says whether the change was made. */
export function useScaling(): Pick<ChangeControl, 'state' | 'unsettled' | 'refusal'> & {
  scale(steps: ScaleStep[], options?: ScaleOptions): Promise<boolean>;
} {
  const app = useOpenApp();
  // A colleague's scaling would make the question's numbers and price untrue.
  const numbers = useDetail(app.id, { skip: true }).value?.formation.map(
    ({ quantity, size }) => quantity + size,
  );
  const { ask, make, ...control } = useChange('scale', numbers?.join());

  async function scale(steps: ScaleStep[], { alwaysAsk, doubt }: ScaleOptions = {}): Promise<boolean> {
    if ((alwaysAsk || doubt || needsQuestion(steps)) && !(await ask(questionAbout(app, steps, doubt))))
      return false;
    const change = await make(
      { kind: 'scale', steps, inShieldSpace: app.inShieldSpace },
      async (client, id) => {
        await client.updateFormation({ app: id, body: { updates: updatesFor(steps) } });
      },
    );
    return change !== undefined && wasMade(change);
  }

  return { ...control, scale };
}
