import { createRunState } from '@benchmark/engine';
import { render, screen, within } from '@testing-library/react-native';
import { createBoardView } from '../../../../src/features/runner/board-view';
import { Board } from '../../../../src/features/runner/boards/board';
import { StillBoardProvider } from '../../../../src/features/runner/boards/still-board-provider';
import { BOARD_THEME_IDS, BOARD_THEMES } from '../../../../src/theme/board-themes';

async function renderBoard(test, themeId) {
  await render(
    <StillBoardProvider theme={BOARD_THEMES[themeId]} phase="idle">
      <Board view={createBoardView(createRunState(test, 'seed'))} size={{ width: 300, height: 300 }} />
    </StillBoardProvider>,
  );
}

function countShapes(containerTestId: string | RegExp, shapeTestId: string) {
  return screen.getAllByTestId(containerTestId).map((element) => within(element).queryAllByTestId(shapeTestId).length);
}

describe.each(BOARD_THEME_IDS)('without colour, in %s', (themeId) => {
  test('a hole tells the two colours of Scan apart', async () => {
    await renderBoard('scan', themeId);

    expect({ blue: countShapes(/^blue-/, 'hole'), orange: countShapes(/^orange-/, 'hole') }).toEqual({
      blue: [0, 0],
      orange: [1, 1],
    });
  });

  test('an octagon tells the stop signal from the arrow', async () => {
    await renderBoard('filter', themeId);

    expect({ go: countShapes('layer-arrow', 'octagon'), stop: countShapes('layer-stopSignal', 'octagon') }).toEqual({
      go: [0],
      stop: [1],
    });
  });
});
