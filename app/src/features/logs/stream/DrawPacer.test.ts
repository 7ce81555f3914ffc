import { DrawPacer } from './DrawPacer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first request is drawn at once, and those that follow it as one', () => {
  const draw = jest.fn();
  const pacer = new DrawPacer(draw);
  for (let batch = 0; batch < 5; batch++) pacer.request();
  expect(draw).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(draw).toHaveBeenCalledTimes(2);
});

test('a slow draw is followed by a longer rest', () => {
  const draw = jest.fn(() => jest.advanceTimersByTime(40));
  const pacer = new DrawPacer(draw);
  pacer.request();
  pacer.request();
  jest.advanceTimersByTime(80);
  expect(draw).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(80);
  expect(draw).toHaveBeenCalledTimes(2);
});

test('after a rest, the next draw waits for the end of a frame', () => {
  const frames = [];
  const requestFrame = jest
    .spyOn(global, 'requestAnimationFrame')
    .mockImplementation((frame) => frames.push(frame));
  const draw = jest.fn();
  const pacer = new DrawPacer(draw);
  pacer.request();
  pacer.request();
  frames.shift()();
  jest.runAllTimers();
  frames.shift()();
  expect(draw).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(draw).toHaveBeenCalledTimes(2);
  requestFrame.mockRestore();
});

test('a cancelled request is not drawn', () => {
  const draw = jest.fn();
  const pacer = new DrawPacer(draw);
  pacer.request();
  pacer.request();
  pacer.cancel();
  jest.runAllTimers();
  expect(draw).toHaveBeenCalledTimes(1);
});
