import { readFileSync } from 'node:fs';
import { MONO_FONT } from './measures';
import { fonts } from './fonts';

jest.mock('../../assets/JetBrainsMono-NoLigatures.ttf', () => 'JetBrainsMono-NoLigatures.ttf');

test('a phone’s code font has no feature that joins characters', () => {
  const font = readFileSync(`${__dirname}/../../assets/${fonts[MONO_FONT]}`, 'latin1');
  expect(['GSUB', 'calt', 'liga'].filter((tag) => font.includes(tag))).toEqual(['GSUB']);
});
