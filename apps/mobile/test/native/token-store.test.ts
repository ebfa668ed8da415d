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

test('reads the token that was written', async () => {
  const tokenStore = createTokenStore();

  await tokenStore.write('secret');

  expect(await tokenStore.read()).toBe('secret');
});

test('reads null after a deletion', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.write('secret');

  await tokenStore.delete();

  expect(await tokenStore.read()).toBeNull();
});

test('stores the token for this device only', async () => {
  await createTokenStore().write('secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('identity-token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
