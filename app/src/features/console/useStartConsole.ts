import { Keyboard } from 'react-native';
import { useConfirm } from '../../components/Confirm';
import { ApiError } from '../../services/api/ApiError';
import { toastFailure } from '../../services/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runRequest } from '../requests/runRequest';
import { useRequestState, type RequestState } from '../requests/useRequestState';
import type { ConsoleController } from './ConsoleController';
import { costNoticeAccepted } from './costNoticeSlice';
import { useObserved } from './Observable';

export function useStartConsole(
  controller: ConsoleController,
  appName: string,
): [RequestState, (command: string) => Promise<void>] {
  const key = `console:${appName}`;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const knowsCost = useAppSelector((state) => state.costNotice.accepted);
  const { busy, blockedBy } = useRequestState(key);
  const isMeasured = useObserved(controller.terminal).size !== undefined;

  const acceptsCost = (): Promise<boolean> =>
    confirm({
      title: 'A console may cost money',
      message: `It runs on a one-off dyno of ${appName}, with the app’s live data. Heroku charges for the dyno until the session ends.`,
      confirmLabel: 'Start',
      look: 'primary',
    });

  async function start(command: string): Promise<void> {
    if (blockedBy || !(knowsCost || (await acceptsCost()))) return;
    dispatch(costNoticeAccepted());
    Keyboard.dismiss();
    const { size } = controller.terminal.state;
    if (!size) return;
    await dispatch(
      runRequest(key, async () => {
        const failure = await controller.start(command, size);
        if (failure?.kind === 'conflict' && controller.state.session) {
          return toastFailure('A console was open on this app already, so this is that one.');
        }
        if (failure) throw new ApiError(failure);
      }),
    );
  }

  return [{ busy: busy || (!isMeasured && !blockedBy), blockedBy }, start];
}
