import { commandUsed, findMissingValue, recentCommandsSlice, withoutValues } from './recentCommands';

test('each app keeps its ten latest commands, newest first and each once', () => {
  const uses = [
    ['blog', 'irb'],
    ...Array.from({ length: 12 }, (_, number) => ['shop', `rake ${number}`]),
    ['shop', 'rake 5'],
  ];
  const recent = uses
    .map(([appId, command]) => commandUsed({ appId, command, lastUsedAt: '2026-03-14T03:07:01Z' }))
    .reduce((state, action) => recentCommandsSlice.reducer(state, action), undefined);
  const commandsOf = (app) => recent.filter(({ appId }) => appId === app).map(({ command }) => command);

  expect(commandsOf('shop')).toEqual([5, 11, 10, 9, 8, 7, 6, 4, 3, 2].map((number) => `rake ${number}`));
  expect(commandsOf('blog')).toEqual(['irb']);
});

test.each([
  ['TOKEN=abc rake x', 'TOKEN=… rake x'],
  ['rake x TOKEN=abc DRY_RUN=1', 'rake x TOKEN=… DRY_RUN=…'],
  ['env TOKEN="a \\" b" rake x', 'env TOKEN=… rake x'],
  ["export TOKEN='a b';rake x", 'export TOKEN=…;rake x'],
  ['TOKEN=a\\ b&&rake x', 'TOKEN=…&&rake x'],
  ['TOKEN=$(echo a b) rake x', 'TOKEN=… rake x'],
  ['TOKEN=$(echo $(a) b) rake x', 'TOKEN=…'],
  ['TOKEN="$(echo "a b")" rake x', 'TOKEN=…'],
  ["TOKEN=$'a\\' b' rake x", 'TOKEN=… rake x'],
  ['TOKEN=`echo a b` rake x', 'TOKEN=… rake x'],
  ['TOKEN=“a b” rake x', 'TOKEN=… rake x'],
  ['TOKEN="never closed', 'TOKEN=…'],
  ['TOKEN==a=b rake x', 'TOKEN=… rake x'],
  ['TOKEN+=abc rake x', 'TOKEN+=… rake x'],
  ['rake x "TOKEN=a b" y', 'rake x "TOKEN=…" y'],
  ["bash -c 'cd a; TOKEN=abc rake x'", "bash -c 'cd a; TOKEN=…'"],
  [`rails runner 'ENV["TOKEN"]="abc"'`, `rails runner 'ENV["TOKEN"]=…'`],
  ['sync --TOKEN=abc', 'sync --TOKEN=…'],
])('%s is kept as %s, and is not run like that', (command, kept) => {
  expect([withoutValues(command), withoutValues(kept)]).toEqual([kept, kept]);
  expect([findMissingValue(command), findMissingValue(kept)]).toEqual([undefined, 'TOKEN']);
});

test.each(['TOKEN= rake x', `rails runner 'a = {id=>1}; p a==1, a=~b, a!=2, a<=3'`, 'rake "a[b, c]"'])(
  '%s is kept whole',
  (command) => expect(withoutValues(command)).toBe(command),
);
