import { getChallengePath } from '../../src/navigation/linking';

test.each([
  'https://benchmark.example/c/K7M2QX9P',
  'https://links.benchmark.example:8443/c/K7M2QX9P?source=chat#top',
  'HTTPS://BENCHMARK.EXAMPLE/C/K7M2QX9P',
  'benchmark://c/K7M2QX9P',
  'benchmark:///c/K7M2QX9P',
])('extracts the path of %s', (url) => {
  expect(getChallengePath(url)).toBe('/c/K7M2QX9P');
});

test.each([
  'benchmark://',
  'benchmark://expo-development-client/?url=http://localhost:8081/c/K7M2QX9P',
  'https://benchmark.example/contact',
  'other://c/K7M2QX9P',
])('ignores %s', (url) => {
  expect(getChallengePath(url)).toBeNull();
});
