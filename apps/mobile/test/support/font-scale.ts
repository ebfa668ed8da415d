import { Dimensions } from 'react-native';

/** Sets the system's text size for the renders that follow. React Native's Jest preset starts at 2. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
