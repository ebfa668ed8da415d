import * as SecureStore from 'expo-secure-store';
import { createTokenStore } from '../../src/native/token-store';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

test('reads the token until it is deleted', async () => {
  const tokenStore = createTokenStore();

  await tokenStore.write('secret');
  const storedToken = await tokenStore.read();
  await tokenStore.delete();

  expect([storedToken, await tokenStore.read()]).toEqual(['secret', null]);
});

test('stores the token for this device only', async () => {
  await createTokenStore().write('secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('identity-token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
