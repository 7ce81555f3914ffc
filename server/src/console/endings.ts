// The ways in which a console ends, in words for its user.
import { ApiError } from '../errors.ts';
import type { DynoExit } from '../heroku/console/dynoLog.ts';

export const endings = {
  byUser: 'You ended the session.',
  signedOut: 'Signing out ended the session.',
  closed: 'The console closed.',
  exitUnknown: 'The console closed, and Heroku did not say how the command ended.',
  outputLost: 'Its output was lost when the backend restarted.',
};

export const failures = {
  idle: new ApiError('timeout', 'The console waited at a prompt with no one attached, so it was ended.'),
  timeLimit: new ApiError('timeout', 'The console reached its time limit.'),
  silence: new ApiError('timeout', 'Heroku closed the console after an hour with no input or output.'),
  broken: new ApiError(
    'platform_unavailable',
    'The backend’s connection to the dyno broke, which ends the command.',
  ),
  shutDown: new ApiError('platform_unavailable', 'The backend was shut down, which ended the console.'),
  killed: new ApiError(
    'platform_unavailable',
    'The backend stopped without warning, which ended the console.',
  ),
  answerLost: new ApiError(
    'platform_unavailable',
    'Heroku’s answer to the start was lost, so the console could not be attached.',
  ),
};

const CAUSES = {
  disconnected: 'Heroku’s connection to the dyno broke, which ended the command',
  outOfMemory: 'The dyno ran out of memory, so Heroku killed the command',
  stopped: 'The dyno was stopped from outside this console, which ended the command',
};

export function describeExit({ exitStatus, cause }: DynoExit): string {
  if (cause) return `${CAUSES[cause]} with exit status ${exitStatus}.`;
  return `The command ${exitStatus === 0 ? 'finished' : 'failed'} with exit status ${exitStatus}.`;
}

export function describeLookAlikes(dynos: string[]): string {
  if (dynos.length === 0) return '';
  return `Its dyno may be ${dynos.join(' or ')}. The backend stopped none, because it could be a colleague’s.`;
}
