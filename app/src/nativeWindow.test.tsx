import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { press, renderApp } from '../testing/renderApp';
import { copyText } from './services/clipboard';
import { preferencesRestored } from './session/preferencesSlice';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const emit = (name, event) =>
  act(async () => {
    for (const [type, listener] of KeyboardEvents.addListener.mock.calls) if (type === name) listener(event);
  });

test('the app ends where the keyboard overlaps its window', async () => {
  await renderApp();
  await screen.findByText('blog');
  const app = screen.getByTestId('above-keyboard');

  await emit('keyboardWillShow', { height: 336 });
  expect(app).toHaveStyle({ marginBottom: 336 });
  expect(screen.queryByRole('tab')).toBeNull();

  // An iPad's window can end above the foot of the screen, or even above the keyboard.
  for (const [covered, marginBottom] of [
    [100, 100],
    [-40, 0],
  ]) {
    const endCoordinates = { height: 336, screenY: Dimensions.get('window').height - covered };
    await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
    expect(app).toHaveStyle({ marginBottom });
  }

  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 0 } }));
  await emit('keyboardWillHide', { height: 0 });
  expect(app).toHaveStyle({ marginBottom: 0 });
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await renderApp({ path: '/app/shop' });
  await press('Restart');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Console' })).toBeNull());
  await press('Cancel');
  expect(await screen.findByRole('button', { name: 'Console' })).toBeTruthy();
});

test("each native screen has the theme's status bar, and goes back by an edge swipe only", async () => {
  const { store } = await renderApp({ path: '/app/shop' });
  await screen.findByRole('button', { name: 'Console' });
  for (const [colorScheme, statusBarStyle] of [
    ['dark', 'light'],
    ['light', 'dark'],
  ]) {
    await act(async () =>
      store.dispatch(preferencesRestored({ ...store.getState().preferences, colorScheme })),
    );
    const nativeScreens = screen.container.queryAll(({ type }) => type === 'RNSScreen');
    expect(
      nativeScreens.map(({ props }) => [props.statusBarStyle, String(props.fullScreenSwipeEnabled)]),
    ).toEqual(Array(2).fill([statusBarStyle, 'false']));
  }
});

test('a copy that the clipboard refuses is not called done', async () => {
  await renderApp();
  await screen.findByText('blog');
  for (const [isTaken, words] of [
    [false, /^Not copied/],
    [true, 'Copied'],
  ]) {
    setStringAsync.mockResolvedValue(isTaken);
    await act(() => copyText('text'));
    expect(await screen.findByText(words)).toBeTruthy();
  }
});
