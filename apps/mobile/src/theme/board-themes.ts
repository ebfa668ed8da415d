export const BOARD_THEME_IDS = ['graphite', 'ocean', 'forest', 'plum'] as const;
export type BoardThemeId = (typeof BOARD_THEME_IDS)[number];

/** Every `background` has the same luminance, and a contrast of 7:1 with its `stimulus`. */
export interface BoardTheme {
  name: string;
  /** Unlit cells and the field. */
  background: string;
  stimulus: string;
  /** Progress and feedback. */
  accent: string;
  screenBackground: string;
}

export const BOARD_THEMES: Record<BoardThemeId, BoardTheme> = {
  graphite: {
    name: 'Graphite',
    background: '#282b30',
    stimulus: '#aeb7c3',
    accent: '#f8d544',
    screenBackground: '#0e1013',
  },
  ocean: { name: 'Ocean', background: '#102b4d', stimulus: '#21c7e6', accent: '#62eecd', screenBackground: '#021024' },
  forest: {
    name: 'Forest',
    background: '#103124',
    stimulus: '#4ece74',
    accent: '#d2e157',
    screenBackground: '#02130b',
  },
  plum: { name: 'Plum', background: '#372247', stimulus: '#cea4ff', accent: '#ffc8e1', screenBackground: '#170a21' },
};

/** Colours that carry a test's meaning, and so are the same in every theme. */
export const SIGNAL_COLORS = {
  wait: '#78000e',
  go: '#42e478',
  blue: '#6cbdff',
  orange: '#ffa12f',
  stop: '#ff453a',
};
