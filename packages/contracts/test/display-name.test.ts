import { expect, test } from 'vitest';
import { createDefaultDisplayName, normalizeDisplayName, validateDisplayName } from '../src';

test.each([
  ['outer and repeated spaces', '  Ada \t Lovelace\n', 'Ada Lovelace'],
  ['full-width letters', 'Ａｄａ', 'Ada'],
  ['a combining accent', 'Jose\u0301', 'José'],
  ['a no-break space', 'Ada\u00a0L', 'Ada L'],
])('normalises %s', (_description, input, displayName) => {
  expect(validateDisplayName(input)).toEqual({ isValid: true, displayName });
});

test('normalises a blank input to the empty string', () => {
  expect(normalizeDisplayName(' \u3000 ')).toBe('');
});

test.each(['Al', '42', 'a_b-c', 'x'.repeat(20), '𠮷'.repeat(20), '李明', 'प्रिया', 'محمد', 'Ольга', '김민준', 'สมชาย'])(
  'accepts %s',
  (input) => {
    expect(validateDisplayName(input).isValid).toBe(true);
  },
);

test.each([
  ['', 'Use at least 2 characters.'],
  [' A ', 'Use at least 2 characters.'],
  ['𠮷', 'Use at least 2 characters.'],
  ['x'.repeat(21), 'Use at most 20 characters.'],
  ['_-_', 'Include at least one letter or digit.'],
  ['\u0301\u0301', 'Include at least one letter or digit.'],
  ['sh1t', 'That name isn’t allowed. Please choose another.'],
])('refuses %j with %j', (input, message) => {
  expect(validateDisplayName(input)).toEqual({ isValid: false, message });
});

test.each([
  ['markup', '<b>Ada</b>'],
  ['an emoji', 'Ada 🙂'],
  ['a NUL character', 'Ada\0'],
  ['a lone surrogate', 'Ada\ud800'],
  ['a zero-width space', 'A\u200bda'],
  ['a direction override', '\u202eAda'],
  ['Hangul fillers', '\u3164\u3164'],
  ['a variation selector', 'A\ufe0f'],
])('refuses %s', (_description, input) => {
  expect(validateDisplayName(input)).toEqual({ isValid: false, message: 'Use only letters, digits, spaces, _ and -.' });
});

test.each([
  [7, 'Player0007'],
  [4821, 'Player4821'],
])('the default name for %i is %s', (randomInteger, expectedName) => {
  expect(createDefaultDisplayName(randomInteger)).toBe(expectedName);
});

test('all 10,000 default names are valid', { timeout: 120_000 }, () => {
  const names = Array.from({ length: 10_000 }, (_, index) => createDefaultDisplayName(index));

  expect(names.filter((name) => !validateDisplayName(name).isValid)).toEqual([]);
});
