import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { analyse, failureCases, lineAt, START } from '../../testing/logs.ts';
import { evidenceKind, isFailure, parseLine } from '../index.ts';

const LEVELS = { E: 'error', T: 'trace', W: 'warning', I: 'info' };

describe.each(failureCases)('$name', ({ findings, rows }) => {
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

// A file of lines in the shapes of public crash reports, each with its `level`, `excerpt` and whether it is the `cause`.
const LABELLED =
  process.env.LABELLED_LINES ?? new URL('../../../../shared/data/labelled-lines.jsonl', import.meta.url);

test.skipIf(!existsSync(LABELLED))(
  'labelled lines, where a file of them is at hand, keep their errors and causes',
  () => {
    const rows = readFileSync(LABELLED, 'utf8')
      .trim()
      .split('\n')
      .map((row) => JSON.parse(row));
    const judged = [...Map.groupBy(rows, ({ excerpt }) => excerpt).values()].flatMap((excerpt) => {
      const lines = excerpt.map(({ line }) => parseLine(line, 0, 0));
      analyse(lines);
      return excerpt.map(({ level, cause }, index) => ({
        cause,
        wanted: isFailure(level),
        kept: isFailure(lines[index].level),
      }));
    });
    const share = (among, which) =>
      judged.filter((row) => row[among] && row[which]).length / judged.filter((row) => row[among]).length;
    expect(share('cause', 'kept')).toBeGreaterThanOrEqual(0.95);
    expect(share('wanted', 'kept')).toBeGreaterThanOrEqual(0.9);
    expect(share('kept', 'wanted')).toBeGreaterThanOrEqual(0.9);
  },
);
