import type { TestId } from '@benchmark/engine';

export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  surfaceElevated: string;
  border: string;
  text: string;
  mutedText: string;
  success: string;
  warning: string;
  danger: string;
  testHues: Record<TestId, string>;
}

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#0c0e11',
  surface: '#171a1f',
  surfaceElevated: '#22262d',
  border: '#2a2f37',
  text: '#f4f6f8',
  mutedText: '#9aa3af',
  success: '#58cd78',
  warning: '#ffa05a',
  danger: '#ff817a',
  testHues: {
    reaction: '#58cd78',
    visual: '#83baff',
    overdrive: '#ffa05a',
    precision: '#00cbcb',
    filter: '#ff9aa2',
    scan: '#cfa4ff',
  },
};

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#f4f5f2',
  surface: '#ffffff',
  surfaceElevated: '#e9ebe7',
  border: '#dcdfda',
  text: '#111418',
  mutedText: '#59616c',
  success: '#007735',
  warning: '#a15100',
  danger: '#bb344c',
  testHues: {
    reaction: '#007735',
    visual: '#0066c6',
    overdrive: '#a15100',
    precision: '#007373',
    filter: '#bb344c',
    scan: '#844bba',
  },
};
