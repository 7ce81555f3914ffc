import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useConfirm } from '../../../components/Confirm';
import { RATE_LIMIT_REST_MS } from '../../../services/api/failure';
import { toastFailure } from '../../../services/toast';
import { useAccountDispatch, useAccountSelector } from '../../../account/store';
import { useIsWithin } from '../../../services/time';
import { useOfflineLabel } from '../../../session/store';
import type { ConsoleController } from '../ConsoleController';
import { costNoticeAccepted } from '../slices';
import { useObserved } from '../../../services/Observable';

export function useStartConsole(
  controller: ConsoleController,
  appName: string,
): [{ busy: boolean; blockedBy: string | undefined }, (command: string) => Promise<void>] {
  const dispatch = useAccountDispatch();
  const confirm = useConfirm();
  const knowsCost = useAccountSelector((state) => state.costNotice.accepted);
  const [rateLimitedAt, setRateLimitedAt] = useState<number>();
  const isResting = useIsWithin(RATE_LIMIT_REST_MS, rateLimitedAt);
  const blockedBy = useOfflineLabel() ?? (isResting ? 'Rate limited' : undefined);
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
    const failure = await controller.start(command, size);
    if (failure?.kind === 'rate_limited') setRateLimitedAt(Date.now());
    if (failure?.kind === 'conflict' && controller.state.session) {
      toastFailure('A console was open on this app already, so this is that one.');
    }
  }

  return [{ busy: !isMeasured && !blockedBy, blockedBy }, start];
}
