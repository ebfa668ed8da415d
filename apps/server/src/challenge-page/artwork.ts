import { createArray, type TestId } from '@benchmark/engine';

const GRID_SIZE = 3;

function renderGrid(litCells: number[], outlinedCells: number[] = []): string {
  const cells = createArray(GRID_SIZE * GRID_SIZE, (cell) => {
    const x = 2 + (cell % GRID_SIZE) * 10;
    const y = 2 + Math.floor(cell / GRID_SIZE) * 10;
    return outlinedCells.includes(cell)
      ? `<rect class="line" x="${x + 0.8}" y="${y + 0.8}" width="6.4" height="6.4" rx="1.8" stroke-width="1.6"/>`
      : `<rect class="${litCells.includes(cell) ? 'lit' : 'dim'}" x="${x}" y="${y}" width="8" height="8" rx="2.4"/>`;
  });
  return cells.join('');
}

export interface Artwork {
  lightHue: string;
  darkHue: string;
  /** SVG content for a 32 × 32 view box. */
  icon: string;
}

/** The hues and icons are those of the phone app. */
export const ARTWORK_BY_TEST: Record<TestId, Artwork> = {
  visual: { lightHue: '#0066c6', darkHue: '#83baff', icon: renderGrid([0, 5, 7]) },
  overdrive: {
    lightHue: '#a15100',
    darkHue: '#ffa05a',
    icon: `<circle class="line dim" cx="16" cy="16" r="13" stroke-width="3"/>
      <path class="line" d="M16 3a13 13 0 1 1-13 13" stroke-width="3"/>
      <rect x="10" y="10" width="5.2" height="5.2" rx="1.6"/>
      <rect x="16.8" y="10" width="5.2" height="5.2" rx="1.6" opacity="0.4"/>
      <rect x="10" y="16.8" width="5.2" height="5.2" rx="1.6" opacity="0.4"/>
      <rect x="16.8" y="16.8" width="5.2" height="5.2" rx="1.6"/>`,
  },
  reaction: {
    lightHue: '#007735',
    darkHue: '#58cd78',
    icon: `<circle class="dim" cx="16" cy="16" r="15"/>
      <path d="M17.8 6.5 9.8 17.6h5.3l-1 7.9 8.1-11.1h-5.4z" stroke="currentColor"/>`,
  },
  precision: {
    lightHue: '#007373',
    darkHue: '#00cbcb',
    icon: `<circle class="dim" cx="16" cy="16" r="15"/>
      <circle class="line" cx="16" cy="16" r="8.5" stroke-width="1.8"/>
      <path class="line" d="M16 3v7M16 22v7M3 16h7M22 16h7" stroke-width="1.8"/>
      <circle cx="16" cy="16" r="2.6"/>`,
  },
  filter: {
    lightHue: '#bb344c',
    darkHue: '#ff9aa2',
    icon: `<path class="dim" d="M10 1.5h12l8.5 8.5v12L22 30.5H10L1.5 22V10z"/>
      <path class="line" d="M9 16h14m-6-6 6 6-6 6" stroke-width="2.8"/>`,
  },
  scan: { lightHue: '#844bba', darkHue: '#cfa4ff', icon: renderGrid([1, 6], [5, 8]) },
};

export const UNAVAILABLE_ARTWORK: Artwork = { lightHue: '#59616c', darkHue: '#9aa3af', icon: renderGrid([], [4]) };
