import { readFileSync } from 'node:fs';
import { useFonts } from 'expo-font';
import { MONO_FONT } from '../theme';
import { useFontsReady } from './useFontsReady';

jest.mock('expo-font', () => ({ useFonts: jest.fn(() => [true, null]) }));
jest.mock('../../assets/JetBrainsMono-NoLigatures.ttf', () => 'JetBrainsMono-NoLigatures.ttf');

test('a phone’s code font has no feature that joins characters', () => {
  useFontsReady();
  const font = readFileSync(`${__dirname}/../../assets/${useFonts.mock.lastCall[0][MONO_FONT]}`, 'latin1');
  expect(['GSUB', 'calt', 'liga'].filter((tag) => font.includes(tag))).toEqual(['GSUB']);
});
