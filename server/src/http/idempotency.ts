import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorBody } from '@heroku-management/contract';
import * as z from 'zod';
import { ApiError, errorDetail } from '../errors.ts';
import type { Services } from '../services.ts';
import { SealedRecord } from '../store/sealed.ts';
import { Answer, errorAnswer } from './answers.ts';

const POLL_MS = 40;
const SAVE_MARGIN_MS = 1_000;

const Attempt = z.object({ answerBy: z.number(), answer: Answer.optional() });
const attemptKind = { name: 'write', schema: Attempt };

/** Says whether the write happened, without the answer's body or Heroku's message. */
function outcomeOnly(answer: Answer): Answer {
  if (answer.body === undefined) return answer;
  if (answer.status < 300) {
    return errorAnswer({
      kind: 'conflict',
      message: 'Heroku has already made this change.',
      outcome: 'done',
    });
  }
  const { kind, outcome } = (answer.body as ErrorBody).error;
  return errorAnswer({ kind, message: 'The first try of this call failed.', outcome });
}

/**
 * Runs a write unless one with the same `identity` has begun, here or on another instance, and then gives that
 * one's answer. The identity includes a secret of the caller's, under which the answer is sealed.
 */
export async function writeOnce(
  { store, tuning, log }: Services,
  identity: unknown[],
  write: () => Promise<Answer>,
  { privateAnswer }: { privateAnswer?: boolean },
): Promise<Answer> {
  const attempt = new SealedRecord(store, attemptKind, JSON.stringify(identity));
  const answerBy = Date.now() + tuning.herokuDeadlineMs + SAVE_MARGIN_MS;

  if (await attempt.add({ answerBy }, tuning.idempotencyMs)) {
    const answer = await write();
    await attempt
      .update(() => ({ answerBy, answer: privateAnswer ? outcomeOnly(answer) : answer }))
      .catch((error: unknown) => log.warn({ error }, 'the answer to a write was not kept'));
    return answer;
  }

  for (;;) {
    const first = await attempt.get().catch((error: unknown) => {
      const { kind, message } = errorDetail(error);
      throw new ApiError(kind, message, { outcome: 'unknown' });
    });
    if (first?.answer) return first.answer;
    // The instance that took the write has died, and no one knows how far it got.
    if (!first || Date.now() > Math.min(first.answerBy, answerBy)) {
      throw new ApiError('timeout', 'The first try of this call never finished.', { outcome: 'unknown' });
    }
    await sleep(POLL_MS);
  }
}
