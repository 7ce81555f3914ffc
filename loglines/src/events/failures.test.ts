import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { analyse, lineAt, START } from '../../testing/logs.ts';
import { evidenceKind, isFailure } from '../index.ts';

const LEVELS = { E: 'error', T: 'trace', W: 'warning', I: 'info' };

const cases = readFileSync(new URL('../../testing/failures.txt', import.meta.url), 'utf8')
  .split(/^## /m)
  .slice(1)
  .map((block) => ({
    name: block.split('\n')[0],
    findings: [...block.matchAll(/^= (.*)/gm)].map(([, finding]) => finding),
    rows: [...block.matchAll(/^([ETWI]) (.*?) \| (.*)/gm)].map(([, level, from, text]) => ({
      level,
      from,
      text,
    })),
  }));

describe.each(cases)('$name', ({ findings, rows }) => {
  test('gives these levels and findings', () => {
    const lines = rows.map(({ from, text }) => lineAt(0, from, text));
    const summary = analyse(lines).summarise({ now: START, live: true });
    expect(lines.map(({ level, text }) => `${level} ${text}`)).toEqual(
      rows.map(({ level, text }) => `${LEVELS[level]} ${text}`),
    );
    expect(summary.findings.map(({ count, title }) => `${count} ${title}`)).toEqual(findings);
    expect(lines.filter((line) => isFailure(line.level) && !evidenceKind(line))).toEqual([]);
  });

  test('gives the same findings wherever the earlier history ends', () => {
    for (let cut = 1; cut < rows.length; cut++) {
      const lines = rows.map(({ from, text }) => lineAt(0, from, text));
      const analysis = analyse(lines.slice(cut));
      analysis.addEarlier(lines.slice(0, cut));
      const summary = analysis.summarise({ now: START, live: true });
      expect(summary.findings.map(({ count, title }) => `${count} ${title}`)).toEqual(findings);
    }
  });
});
