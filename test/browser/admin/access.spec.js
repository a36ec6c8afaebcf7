import { ok } from '../../../dev/apiClient.js';
import { expect } from '../../support/fixtures.js';
import {
  button,
  chooseAction,
  expectText,
  modal,
  openPageNamed,
  submit,
  submitAndClose,
  tableRow,
  tap,
  test,
} from './desk.js';

const pageLinks = (page) =>
  page.getByRole('navigation', { name: 'Pages', exact: true }).getByRole('link');

async function changeAccess(page, name, level) {
  await chooseAction(page, name, 'Change access');
  await modal(page).getByLabel('Access', { exact: true }).selectOption(level);
  await submit(page, 'Save');
}

test('a dispatcher follows a ride up, and their open admin becomes that of a bookkeeper', async ({
  world,
  desk,
  rideIn,
}) => {
  const { rider, ride } = await rideIn('completed');
  await ok(rider.post(`/rides/${ride.id}/rating`, { stars: 3, feedback: 'The car was late' }));
  const orlando = await world.addOps({ firstName: 'Orlando', access: 'dispatcher' });
  const page = await desk('today', { as: orlando });

  await expect(pageLinks(page)).toHaveText([
    /Live/,
    'Today',
    'Rides',
    'Feedback',
    'Reports',
    'Drivers',
    'Vehicles',
  ]);
  await expectText(page, 'Rides completed');
  await expect(page.getByText('Card takings')).toHaveCount(0);
  await openPageNamed(page, 'Drivers');
  await tap(page, 'Actions for Ravi Kensmil');
  await expect(page.getByRole('menuitem')).toHaveText([
    'See rides',
    'Record absence',
    'Pause rides',
    'Change car',
    'End shift',
  ]);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add driver')).toHaveCount(0);

  await openPageNamed(page, 'Rides');
  await tableRow(page, 'Anjali').getByRole('link').click();
  await tap(page, 'Add note');
  await submitAndClose(page, 'Add note', { Note: 'Left a phone in the car' });
  await tap(page, 'Mark handled');
  await submitAndClose(page, 'Mark handled', { Note: 'Called & apologised' });
  await expect(page.getByRole('list', { name: 'Staff notes' }).getByRole('listitem')).toHaveText([
    /^Left a phone in the carOrlando/,
    /^Called & apologised.*on the feedback$/,
  ]);
  await openPageNamed(page, 'Feedback');
  await expect(tableRow(page, 'Called & apologised')).toContainText('by Orlando');

  const managerPage = await desk('settings');
  await changeAccess(managerPage, 'Orlando', 'Bookkeeper');
  await expect(modal(managerPage)).toBeHidden();
  await changeAccess(managerPage, 'Marlies', 'Dispatcher');
  await expect(modal(managerPage)).toContainText('There must always be a manager');

  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
  await expect(pageLinks(page)).toHaveText([
    'Today',
    'Rides',
    'Day close',
    'Reports',
    'Drivers',
    'Shifts',
    'Vehicles',
  ]);
  // A request that the page made as a dispatcher may still be under way.
  await page.goto('about:blank');
  const refused = [];
  page.on('response', (response) => response.status() === 403 && refused.push(response.url()));
  await page.goto(`${world.url}/admin/`);
  await expect(page).toHaveURL(/day-close$/);
  await tableRow(page, 'TY-0000001').getByRole('link').click();
  await expect(page.getByRole('link', { name: 'Download receipt' })).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Anjali');
  await expect(page.getByRole('main')).not.toContainText(/Staff notes|The car was late/);
  await expect(page.locator(`a[href="tel:${rider.phone}"], canvas`)).toHaveCount(0);
  expect(refused).toEqual([]);
});
