import { describeState } from './wording';

test('the all-clear is green only while nothing else fails', () => {
  const summary = { isLive: true, allClear: { finding: { code: 'H12' }, quietMs: 120_000 } };
  expect(describeState(summary)).toEqual({ tone: 'healthy', words: 'No H12 for 2 min' });
  expect(describeState({ ...summary, leading: { title: 'MailJob failed' } })).toEqual({
    tone: 'caution',
    words: 'No H12 for 2 min, but there are other errors',
  });
});
