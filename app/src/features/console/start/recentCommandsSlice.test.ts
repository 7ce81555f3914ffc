import { commandUsed, recentCommandsSlice } from './recentCommandsSlice';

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
