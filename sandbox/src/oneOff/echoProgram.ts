import { constants } from 'node:os';
import { StringDecoder } from 'node:string_decoder';
import type { Program, ProgramEvents } from './oneOffDyno.ts';

const PROMPT = 'irb(main):001> ';

/**
 * A scripted irb that costs no process, for load tests. It echoes, adds (`1+1`), repeats any other line,
 * stays busy after `sleep` until Ctrl-C, and ends on `exit` or Ctrl-D.
 */
export function startEchoProgram({ onOutput, onExit }: ProgramEvents): Program {
  const decoder = new StringDecoder();
  let line = '';
  let busy = false;
  let exitStatus: number | undefined;

  function exit(status: number): string {
    if (exitStatus === undefined) setImmediate(onExit, status);
    exitStatus ??= status;
    return '';
  }

  function evaluate(code: string): string {
    if (code === 'exit') return exit(0);
    if (code.startsWith('sleep')) busy = true;
    if (busy) return '';
    const sum = /^(\d+) *\+ *(\d+)$/.exec(code);
    return code ? `=> ${sum ? Number(sum[1]) + Number(sum[2]) : code}\r\n${PROMPT}` : PROMPT;
  }

  function press(key: string): string {
    if (exitStatus !== undefined) return '';
    if (key === '\x04') return exit(0);
    const typed = line;
    line = '';
    if (key === '\r' || key === '\n') return `\r\n${evaluate(typed.trim())}`;
    if (key === '\x03') {
      busy = false;
      return `^C\r\n${PROMPT}`;
    }
    line = typed + key;
    return key;
  }

  queueMicrotask(() => onOutput(PROMPT));
  return {
    write: (input) => onOutput(Array.from(decoder.write(input), press).join('')),
    signal: (signal) => void exit(128 + constants.signals[signal]),
    pause() {},
    resume() {},
  };
}
