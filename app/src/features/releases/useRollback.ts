import type { Release } from '@heroku-management/contract';
import { useConfirm } from '../../components/Confirm';
import type { RequestState } from '../requests/useRequestState';
import { useWrite } from '../requests/useWrite';
import { rollBack } from './releaseThunks';

/** `onMade` is called once the new release is in the list. */
export function useRollback(
  appName: string,
  onMade: () => void,
): [RequestState, (target: Release) => Promise<void>] {
  const confirm = useConfirm();
  const [state, write] = useWrite(`rollback:${appName}`);

  async function confirmAndRollBack(target: Release): Promise<void> {
    const confirmed = await confirm({
      title: `Roll ${appName} back to v${target.version}?`,
      message: `This makes a new release from v${target.version} (${target.description}) and restarts the dynos.`,
      warning: 'Config vars go back too. Database migrations do not.',
      confirmLabel: `Roll back to v${target.version}`,
    });
    if (confirmed && (await write(rollBack(appName, target))).result === 'done') onMade();
  }

  return [state, confirmAndRollBack];
}
