import { expect, test } from 'vitest';
import { parseChallengeCode } from '../src';

test.each([
  'K7MP2XQA',
  'k7mp2xqa',
  ' k7mp 2xqa\n',
  'K7MP-2XQA',
  'K7MP–2XQA',
  'k 7 m p 2 x q a',
  'Ｋ７ＭＰ２ＸＱＡ',
  'https://example.com/c/K7MP2XQA',
  'https://example.com/c/k7mp2xqa/?source=chat#top',
  'benchmark://c/K7MP2XQA',
  'Whatever you score, beat me: https://example.com/c/K7MP2XQA.',
  'WHATEVER https://example.com/c/K7MP2XQA',
  'Enter the code K7MP2XQA in the app',
  'Enter CODE K7MP 2XQA, then play',
  'whatever, try k7mp-2xqa later',
])('finds the id in %j', (text) => {
  expect(parseChallengeCode(text)).toBe('K7MP2XQA');
});

test.each([
  '',
  'K7MP2XQ',
  'K7MP2XQAB',
  'K7MP2XQ0',
  'https://example.com/c/K7MP2XQAB',
  'https://example.com/',
  'play whatever you want',
])('finds no id in %j', (text) => {
  expect(parseChallengeCode(text)).toBeNull();
});
