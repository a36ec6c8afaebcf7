import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tap = (page, name) => button(page, name).click();

export const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export async function loseSignal({ page, network }) {
  network.cut();
  await expectText(page, 'You are offline');
}

/** Also brings the app to the front, which spares the test the wait before the next retry. */
export async function regainSignal({ page, network }) {
  network.restore();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Two taps on one spot, timed by the page, so that a busy machine cannot stretch the gap. */
export async function doubleTap(page, name, gapMs = 350) {
  await button(page, name).click({ trial: true });
  await button(page, name).evaluate(async (control, gap) => {
    const { x, y, width, height } = control.getBoundingClientRect();
    const [clientX, clientY] = [x + width / 2, y + height / 2];
    const tapSpot = () =>
      document
        .elementFromPoint(clientX, clientY)
        .dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
    const pause = new Promise((resolve) => setTimeout(resolve, gap));
    tapSpot();
    await pause;
    tapSpot();
  }, gapMs);
}
