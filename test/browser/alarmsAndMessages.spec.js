import { ok } from '../../dev/apiClient.js';
import { expect, expectAccessible } from '../support/fixtures.js';
import { TORARICA } from '../support/places.js';
import { button, expectText, submit, submitAndClose, tap, test } from './admin/desk.js';
import { SMALL_PHONE } from './rider/riderPhone.js';

const PHONE = { ...SMALL_PHONE, position: { lat: TORARICA.lat, lng: TORARICA.lng } };

/** Blocks sound as a browser does before the first click, and counts the tones that play. */
function listenToSound() {
  const tones = (globalThis.tones = { started: 0, playing: 0 });
  globalThis.AudioContext = class extends AudioContext {
    constructor() {
      super();
      this.suspend();
    }
  };
  globalThis.OscillatorNode = class extends OscillatorNode {
    start() {
      super.start();
      tones.started++;
      tones.playing++;
      this.onended = () => tones.playing--;
    }
  };
}

test('a silent alarm waits for a signal, sounds in a hidden tab until it is taken, and closes with a note', async ({
  desk,
  rideIn,
  openPhone,
}) => {
  const { driver, ride } = await rideIn('awaiting_payment');
  const page = await desk('log');
  await page.addInitScript(listenToSound);
  await page.reload();
  const tones = (count) => page.evaluate((name) => globalThis.tones[name], count);
  await expect(page.getByText(/the browser blocks sound/)).toBeVisible();
  await page.getByRole('heading', { name: 'Change log' }).click();
  await expect(page.getByText(/the browser blocks sound/)).toBeHidden();
  await page.evaluate(() => Object.defineProperty(document, 'hidden', { value: true }));

  await ok(driver.post(`/rides/${ride.id}/card-declined`));
  await expect.poll(() => tones('started')).toBe(1);

  const { page: phone, network } = await openPhone({ ...PHONE, as: driver });
  const shield = button(phone, 'Silent alarm: hold for 2 seconds');
  await shield.click({ delay: 700 });
  network.cut();
  await shield.click({ delay: 2500 });
  await expect(button(phone, 'Silent alarm: waiting to be sent')).toBeVisible();
  await expect(phone.getByText(/alarm/i)).toBeHidden();
  network.restore();
  await expect(button(phone, 'Silent alarm: sent')).toBeVisible();

  await page.getByRole('link', { name: /Take it on Live/ }).click();
  const alarm = page.getByRole('region', { name: 'Silent alarm from a driver' });
  await expect(alarm).toContainText('Torarica');
  expect((await page.getByRole('tabpanel').boundingBox()).height).toBeGreaterThan(300);
  await expect(alarm.locator(`[href="tel:${driver.phone}"]`)).toBeVisible();
  await expect.poll(() => tones('playing')).toBe(2);
  await expectAccessible(page);
  await button(page, 'Take alarm').dblclick();
  await expect(alarm).toContainText('Taken by Marlies');
  await expect.poll(() => tones('playing')).toBe(0);

  await alarm.getByRole('link', { name: 'Open the ride' }).click();
  await expectText(page, 'Timeline');
  await tap(page, 'Close with a note');
  await submitAndClose(page, 'Save and close', { 'What happened, and what was done': 'All safe' });
  await expect(alarm).toContainText('All safe');
});

test('a driver reads a notice from ops, and trades messages with a rider who reads Dutch', async ({
  desk,
  rideIn,
  openPhone,
}) => {
  const { driver, rider } = await rideIn('arrived');
  const { page: car } = await openPhone({ ...PHONE, as: driver });
  const page = await desk('');
  await expectText(car, 'Start trip');
  await tap(page, 'Send a notice');
  await submit(page, 'Send');
  await expectText(page, 'Write the notice in English, in Dutch or in both.');
  await submitAndClose(page, 'Send', { 'In Dutch': 'Kwattaweg staat blank' });
  await expectText(page, 'Kwattaweg staat blank');
  await expectText(car, 'Kwattaweg staat blank');
  await tap(page, 'End notice');
  await submitAndClose(page, 'End notice');
  await expect(car.getByText('Kwattaweg')).toBeHidden();
  await page.close();

  const { page: phone } = await openPhone({ ...PHONE, as: rider, locale: 'nl' });
  await expect(button(phone, 'Bericht aan je chauffeur')).toBeVisible();
  await tap(car, 'Message the rider');
  await tap(car, "I'm here but can't find you");
  await expectText(phone, /Chauffeur, .*: Ik ben er, maar kan je niet vinden/);
  await tap(phone, 'Bericht aan je chauffeur');
  await tap(phone, 'Ik kom nu naar buiten');
  await expectText(car, /Rider, .*: Coming out now/);
  await expectAccessible(phone);
});
