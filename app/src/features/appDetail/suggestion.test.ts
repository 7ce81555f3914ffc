import { makeApp, makeRelease } from '../../../testing/inMemoryData';
import { suggestionFor } from './suggestion';

const now = Date.parse('2026-03-14T04:00:00Z');

function suggest({
  states = ['up', 'up'],
  descriptions = ['Deploy c', 'Deploy b', 'Deploy a'],
  share = 0.2,
  ...finding
}) {
  const app = makeApp('shop', 1);
  const recentReleases = descriptions.map((text, index) =>
    makeRelease(app.id, 10 - index, text, index === 0),
  );
  const dynos = states.map((state, index) => ({ ...app.dynos[0], name: `web.${index + 1}`, state }));
  const leading = { title: 'Failure', count: 40, lastAt: now, dynos: ['web.1', 'web.2'], ...finding };
  const detail = { ...app, dynos, recentReleases, currentRelease: recentReleases[0] };
  return suggestionFor(detail, { now, leading, traffic: { recentShare: share } })?.label;
}

const crash = { crashed: true, states: ['crashed'] };
const afterDeploy = { after: { kind: 'release', name: 'v10' } };
const oneTimesOut = { code: 'H12', dynos: ['web.2'] };

test.each([
  ['a crash that began with the release', { ...crash, ...afterDeploy }, 'Roll back to v9'],
  ['many failures that began with the release', afterDeploy, 'Roll back to v9'],
  ['timeouts on one dyno of two', oneTimesOut, 'Restart web.2'],
  ['memory', { code: 'R14' }, 'Resize web'],
  ['no web dynos', { code: 'H14', states: [] }, 'Scale web'],
  ['a missing key and no new release', { ...crash, title: 'KeyError: "API_KEY"' }, 'Set the config var'],
])('%s leads to one action', (_, evidence, label) => {
  expect(suggest(evidence)).toBe(label);
});

test.each([
  ['a few failures since the release', { ...afterDeploy, share: 0.02 }],
  ['a crash from before the release', { ...crash, after: { kind: 'release', name: 'v9' } }],
  [
    'a crash after a rollback',
    { ...crash, ...afterDeploy, descriptions: ['Rollback to v8', 'Deploy b', 'Deploy a'] },
  ],
  ['a crash that the dyno has come up from', { ...afterDeploy, crashed: true }],
  [
    'a crash after an add-on’s new credential',
    { ...crash, ...afterDeploy, descriptions: ['Update DATABASE by heroku-postgresql', 'Deploy b'] },
  ],
  ['timeouts on every dyno', { code: 'H12' }],
  ['timeouts on the only dyno', { code: 'H12', dynos: ['web.1'], states: ['up'] }],
  ['one timeout', { ...oneTimesOut, count: 1 }],
  ['timeouts that have stopped', { ...oneTimesOut, lastAt: now - 5 * 60_000 }],
  ['a dyno that is starting', { ...oneTimesOut, states: ['up', 'starting'] }],
])('%s leads to none', (_, evidence) => {
  expect(suggest(evidence)).toBeUndefined();
});
