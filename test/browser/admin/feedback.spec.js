import { expect } from '../../support/fixtures.js';
import { row, SMALL_PHONE } from '../rider/riderPhone.js';
import { button, expectText, tableRow, tap, test } from './desk.js';

test('check 12: 4 stars with text appear in the ops feedback list, and the rider cannot rate again', async ({
  desk,
  openPhone,
  rideIn,
}) => {
  const { rider, ride } = await rideIn('completed');
  const page = await desk('feedback');
  await expectText(page, 'No feedback yet');

  const { page: phone } = await openPhone({ as: rider, ...SMALL_PHONE });
  await tap(phone, 'History');
  await row(phone, 'Completed').click();
  await tap(phone, 'Rate trip');
  await phone.getByRole('radio', { name: '4 of 5 stars' }).click();
  await phone.getByRole('textbox').fill('A <b>quiet</b> car.');
  await tap(phone, 'Submit');
  await tap(phone, 'Done');

  const listed = tableRow(page, 'A <b>quiet</b> car.');
  await expect(listed.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await expect(listed.getByRole('link')).toHaveAttribute('href', `/admin/rides/${ride.id}`);

  await expect(phone.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await expect(button(phone, 'Rate trip')).toBeHidden();
  expect((await rider.post(`/rides/${ride.id}/rating`, { stars: 1 })).status).toBe(409);

  await tap(page, 'Mark handled');
  await expect(listed).toContainText('by Marlies');
});
