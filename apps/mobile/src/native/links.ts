import { Linking } from 'react-native';
import type { Links } from '../services/services';

export function createLinks(): Links {
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
