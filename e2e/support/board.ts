import type { Page } from '@playwright/test';

/** An element with a test id, and its centre in page coordinates. */
export interface Shape {
  id: string;
  x: number;
  y: number;
}

/** Runs in the page. Returns the runner's visible shapes whose test id starts with `idPrefix`. */
function findVisibleShapes(idPrefix: string): Shape[] {
  return Array.from(document.querySelectorAll<HTMLElement>(`[data-testid="runner"] [data-testid^="${idPrefix}"]`))
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { id: element.dataset.testid ?? '', x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
    });
}

export function readShapes(page: Page, idPrefix: string): Promise<Shape[]> {
  return page.evaluate(findVisibleShapes, idPrefix);
}

/**
 * Resolves on the first frame that shows a shape whose test id starts with `idPrefix`, with all such shapes.
 * Resolves with no shapes once the run has ended.
 */
export async function waitForShapes(page: Page, idPrefix: string): Promise<Shape[]> {
  const handle = await page.waitForFunction(`{
    const shapes = (${findVisibleShapes.toString()})(${JSON.stringify(idPrefix)});
    (shapes.length > 0 || document.querySelector('[data-testid="runner"]') === null) && shapes;
  }`);
  return (await handle.jsonValue()) as Shape[];
}

/** Resolves to false if the run ends before the layer is visible. */
export async function waitForLayer(page: Page, layerName: string): Promise<boolean> {
  return (await waitForShapes(page, `layer-${layerName}`)).length > 0;
}

export async function tapPoints(page: Page, points: { x: number; y: number }[]): Promise<void> {
  for (const { x, y } of points) {
    await page.touchscreen.tap(x, y);
  }
}
