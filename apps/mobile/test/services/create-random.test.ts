import { createRandom } from '../../src/services/create-random';

test('a free seed is 16 bytes as 32 hexadecimal digits, with leading zeros', () => {
  const random = createRandom({
    randomUUID: () => 'unused',
    getRandomValues: (bytes) => bytes.map((_byte, index) => index * 17),
  });

  expect(random.createFreeSeed()).toBe('00112233445566778899aabbccddeeff');
});
