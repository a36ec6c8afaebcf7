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
