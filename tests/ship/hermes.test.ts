import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { root } from '../../scripts/lib/bootstrap.js';

const eslint = new ESLint({ cwd: root });

test('the linter refuses what Hermes lacks, and accepts what it has', { timeout: 120_000 }, async () => {
  const lacking = [
    'list.toSorted()',
    'Array.fromAsync(list)',
    "RegExp.escape('a')",
    "map.getOrInsert('a', 1)",
    '/a/v.exec(text)',
    'map.values().map(String)',
    'new Intl.RelativeTimeFormat()',
  ];
  const present = ['list.map(String)', 'list.findLast(Boolean)', "text.replaceAll('a', 'b')"];
  const expressions = [...lacking, ...present];
  const source = `export const use = (list: number[], map: Map<string, number>, text: string): unknown => [
    ${expressions.join(',\n')}];`;

  const [{ messages }] = await eslint.lintText(source, { filePath: 'contract/src/index.ts' });
  expect(messages.map(({ line }) => expressions[line - 2])).toEqual(lacking);
});

test.for(['app/index.ts', 'app/src/App.tsx', 'loglines/src/index.ts'])(
  '%s is checked in the same way',
  async (file) => {
    const { rules } = await eslint.calculateConfigForFile(file);
    expect(rules['es-x/no-array-fromasync']).toEqual([2]);
  },
);
