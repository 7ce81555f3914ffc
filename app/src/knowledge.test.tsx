// Interleaves reads, writes, lost answers, failures, a colleague's changes and time. After every step, the screen may
// say only what the app can know. A failure names its seed and its steps.
import { act, screen, userEvent, within } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { InMemoryBackend } from '../testing/inMemoryBackend';
import { refuse } from '../testing/inMemoryData';
import { renderApp } from '../testing/renderApp';
import { forgetListeners, setAppState } from '../testing/signInHelpers';

// Drawing the logs and sliding the sheets for each simulated second would take minutes.
jest.mock('./features/logs/stream/useLog', () => ({ useLogStream() {}, useLog() {} }));
jest.mock('./features/logs/summary/useLogSummary', () => ({ useLogSummary: () => ({ marks: [] }) }));
jest.mock('./components/Sheet', () => ({
  Sheet: ({ children }) => children,
  SheetHost: ({ children }) => children,
}));

const STEPS = 120;
/** A fact that is shown with no age was true at most this long ago. */
const CURRENT_MS = 25_000;
const SLOW_MS = 4000;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function letPass(ms) {
  for (let left = ms; left > 0; left -= 1000)
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 1000)));
}

/** Heroku as it really is, and what the link let through. */
class World {
  api = new InMemoryBackend();
  app = this.api.apps.find('shop');
  reads = 'work';
  nextWrite = 'works';
  /** Each state that the app has been in since the user's last write, and until when. */
  past = [];
  changedAt = Date.now();
  lastReadFailed = false;
  lastGoodReadBegan = 0;
  write = undefined;

  constructor() {
    this.api.intercept = (name, work) =>
      name === 'getApp' ? this.read(work) : name === 'setMaintenance' ? this.send(work) : work();
  }

  get state() {
    return `${this.app.dynos[0].state === 'up' ? 'Dynos up' : 'Crashed'}, maintenance ${this.app.maintenance}`;
  }

  change(work) {
    this.past.push({ state: this.state, until: Date.now() });
    this.changedAt = Date.now();
    return work();
  }

  async read(work) {
    const [began, { reads }, answer] = [Date.now(), this, work()];
    await pause(reads === 'are slow' ? SLOW_MS : 50);
    this.lastReadFailed = reads === 'fail';
    if (this.lastReadFailed) refuse('platform_unavailable', 'Heroku is down.');
    this.lastGoodReadBegan = began;
    return answer;
  }

  async send(work) {
    const how = this.nextWrite;
    const write = (this.write = { how, isMade: how === 'works' || how === 'loses its answer' });
    await pause(SLOW_MS / 2);
    const answer = this.change(() => write.isMade && work());
    write.endedAt = Date.now();
    this.past = [];
    // A colleague may already have done what a lost request asked for.
    write.isAsWanted = how !== 'is refused' && this.app.maintenance === this.wanted;
    if (how === 'is refused') refuse('refused', 'No.');
    return how === 'works'
      ? answer
      : refuse('platform_unavailable', 'The link broke.', { outcome: 'unknown' });
  }
}

function expectOnlyWhatIsKnown(world, toasts) {
  const { write } = world;
  const card = within(screen.getByTestId('app-summary'));
  const headline = card.getByRole('heading').props.children;
  const isOn = screen.getByRole('switch').props.accessibilityState.checked;
  const saysUnknown = screen.queryByText('Outcome unknown on shop') !== null;
  const isSending = write && !write.endedAt;

  if (['Checking', 'State unknown'].includes(headline)) {
    expect(card.queryByText(/^Last updated/)).not.toBeNull();
  } else if (!isSending) {
    const recent = world.past
      .filter(({ until }) => until > Date.now() - CURRENT_MS)
      .map(({ state }) => state);
    expect([world.state, ...recent]).toContain(`${headline}, maintenance ${isOn}`);
  }
  if (world.lastReadFailed && world.reads === 'fail') {
    expect(headline).toBe('State unknown');
    expect(card.queryByText('Heroku is down.')).not.toBeNull();
  }
  if (world.reads === 'work' && !isSending && Date.now() - world.changedAt > 20_000)
    expect(`${headline}, maintenance ${isOn}`).toBe(world.state);

  // A write that has ended is either shown as unknown, or has been reported once and truly.
  if (!write?.endedAt) return;
  if (write.how.startsWith('loses') && world.lastGoodReadBegan < write.endedAt)
    expect(saysUnknown).toBe(true);
  if (!write.how.startsWith('loses')) expect(saysUnknown).toBe(false);
  expect(toasts).toEqual(saysUnknown ? [] : [write.isAsWanted ? 'success' : 'error']);
}

beforeEach(() => {
  jest.useFakeTimers();
  forgetListeners();
});
afterEach(() => jest.useRealTimers());

test.each([1, 2, 3])('the screen never says more than the app knows, with seed %i', async (seed) => {
  let state = seed * 7919;
  const pick = (...choices) => choices[(state = (state * 48271) % 2147483647) % choices.length];
  const world = new World();
  const toasts = [];
  jest.spyOn(Toast, 'show').mockImplementation(({ type }) => toasts.push(type));
  await renderApp({ api: world.api, path: '/app/shop' });
  await screen.findByText('Dynos up');

  // From outside, a colleague's flip cannot be told from a write that has not settled, so each waits for the other.
  const isSettled = () => !world.write || toasts.length > 0;
  const moves = {
    'time passes': () => letPass(pick(1000, 5000, 16_000, 22_000)),
    'the link changes': () => world.change(() => (world.reads = pick('work', 'work', 'fail', 'are slow'))),
    'the dyno changes': () => world.change(() => (world.app.dynos[0].state = pick('up', 'crashed'))),
    'a colleague flips maintenance': () =>
      isSettled() && world.change(() => (world.app.maintenance = !world.app.maintenance)),
    async 'the user flips maintenance'() {
      if (!isSettled()) return;
      toasts.length = 0;
      world.nextWrite = pick('works', 'is refused', 'loses its answer', 'loses its request');
      world.wanted = !screen.getByRole('switch').props.accessibilityState.checked;
      await userEvent.press(screen.getByRole('switch'));
      await letPass(2000);
      await userEvent.press(screen.getByRole('button', { name: /^Turn o(n|ff) maintenance$/ }));
      return world.nextWrite;
    },
    async 'the phone sleeps for an hour'() {
      await setAppState('background');
      jest.setSystemTime(Date.now() + 3_600_000);
      await world.change(() => setAppState('active'));
    },
  };

  const steps = [];
  while (steps.length < STEPS) {
    const name = pick(...Object.keys(moves), 'time passes', 'time passes', 'the user flips maintenance');
    steps.push(`${name} ${(await moves[name]()) ?? ''}`);
    await letPass(200);
    try {
      expectOnlyWhatIsKnown(world, toasts);
    } catch (error) {
      throw new Error(`After step ${steps.length}:\n${steps.slice(-12).join('\n')}\n\n${error.stack}`);
    }
  }
});
