import { parseBuildSettings } from '../../src/native/build-settings';

const CONFIG = { slug: 'benchmark', version: '1.0.0', extra: {} };

test.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:3000'],
  ['laptop.local:8081', 'http://laptop.local:3000'],
])('a development build from Metro at %s uses %s', (hostUri, expectedUrl) => {
  expect(parseBuildSettings({ ...CONFIG, hostUri }).serverUrl).toBe(expectedUrl);
});

test('a configured server takes precedence over the dev server', () => {
  const config = { ...CONFIG, hostUri: '192.168.1.20:8081', extra: { serverUrl: 'https://benchmark.example' } };

  expect(parseBuildSettings(config).serverUrl).toBe('https://benchmark.example');
});

test('a release build without a server names the missing variable', () => {
  expect(() => parseBuildSettings(CONFIG)).toThrow('SERVER_URL must be set');
});
