import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { account } from './inMemoryData';
import { press, renderApp } from './renderApp';

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const seeApps = () => screen.findByText('blog');

export const asyncStorageText = async () =>
  JSON.stringify(
    await AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key !== 'installed')),
  );

export async function enterPassword() {
  await type('Email', account.email);
  await type('Password', account.password);
  await press('Sign in');
}

export async function enterKey() {
  await fireEvent.press(await screen.findByRole('tab', { name: 'API key' }));
  await type('API key', account.apiKey);
  await press('Sign in');
}

/** Ends the app as the system would, and starts it again on the same device and backend. */
export async function restart({ api, view }) {
  await view.unmount();
  forgetListeners();
  return renderApp({ api, signedIn: false });
}

export function forgetListeners() {
  AppState.addEventListener.mockClear();
  Linking.addEventListener.mockClear();
}

export const openLink = (url) =>
  act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...AppState.addEventListener.mock.calls].forEach(([, listener]) => listener(state)));
}

export async function leaveAndComeBack() {
  await setAppState('background');
  await setAppState('active');
}
