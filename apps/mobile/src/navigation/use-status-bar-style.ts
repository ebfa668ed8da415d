import { usePalette } from '../theme/use-palette';

/**
 * The `statusBarStyle` option of a screen on the palette's background. On iOS the top screen of the stack determines
 * the status bar, and a `StatusBar` element has no effect.
 */
export function useStatusBarStyle(): 'light' | 'dark' {
  return usePalette().isDark ? 'light' : 'dark';
}
