import { expect, test } from 'vitest';
import { parseConfig } from '../src/config';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1:5432/benchmark';
const FINGERPRINT = Array(32).fill('ab').join(':');

test('needs only DATABASE_URL', () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 3000,
    RATE_LIMIT_IDENTITIES_PER_HOUR: 300,
    RATE_LIMIT_REQUESTS_PER_MINUTE: 600,
  });
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig({ DATABASE_URL, PUBLIC_URL: 'https://example.com/' }).PUBLIC_URL).toBe('https://example.com');
});

test('parses a comma-separated TRUST_PROXY with spaces', () => {
  expect(parseConfig({ DATABASE_URL, TRUST_PROXY: '10.0.0.0/8, ::1' }).TRUST_PROXY).toEqual(['10.0.0.0/8', '::1']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://127.0.0.1/benchmark'],
  ['HOST', 'not a host'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'example.com'],
  ['PUBLIC_URL', 'https://example.com/api'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_IDENTITIES_PER_HOUR', '0'],
  ['RATE_LIMIT_REQUESTS_PER_MINUTE', '1.5'],
  ['APPLE_APP_ID', 'com.example.app'],
  ['ANDROID_PACKAGE_NAME', 'com.example.app'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', FINGERPRINT],
  ['APP_STORE_URL', 'javascript:void(0)'],
  ['PLAY_STORE_URL', 'play'],
])('names %s in the error for the value %s', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

test('omits the value of an invalid DATABASE_URL from the error', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@127.0.0.1' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
