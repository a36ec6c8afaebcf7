import { ok } from '../../../dev/apiClient.js';
import { expect } from '../../support/fixtures.js';
import { openNetwork } from '../../support/network.js';
import {
  button,
  chooseAction,
  expectText,
  modal,
  NARROW_DESK,
  submit,
  submitAndClose,
  tap,
  test,
} from './desk.js';

test.use({ drawsStreets: true });

const boxAround = ([lng, lat], half) =>
  [
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
    [-1, 1],
  ].map(([east, north]) => [lng + east * half, lat + north * half]);

const areasInTheApp = async (world) => (await ok(world.stranger.get('/service'))).areas;

test('an area is drawn on the map, refused while it crosses itself, and saved once fixed', async ({
  world,
  desk,
}) => {
  const page = await desk('areas', NARROW_DESK);
  const map = page.getByRole('region', { name: 'Map of the service areas' });
  await tap(page, 'Draw an area');
  await page.getByLabel('Name').fill('Centre');
  await expect(map).toHaveCSS('cursor', 'crosshair');
  const { x, y } = await map.boundingBox();

  for (const [right, down] of [
    [100, 100],
    [300, 300],
    [300, 100],
    [100, 300],
    [100, 100],
  ]) {
    await page.mouse.click(x + right, y + down);
  }
  await tap(page, 'Save area');
  await expectText(page, 'The outline crosses itself');

  await page.mouse.move(x + 100, y + 300);
  await page.mouse.down();
  await page.mouse.move(x + 103, y + 291, { steps: 3 });
  await page.mouse.move(x + 200, y + 40, { steps: 3 });
  await page.mouse.up();
  await tap(page, 'Save area');

  await expect(page.getByRole('switch', { name: 'Centre' })).toBeChecked();
  const [centre] = await areasInTheApp(world);
  expect(centre.polygon.coordinates[0]).toHaveLength(5);
});

test('a GeoJSON file keeps its parts and holes, and its area is added once despite a lost reply, switched off and deleted', async ({
  world,
  desk,
}) => {
  const coordinates = [
    [boxAround([-55, 5.75], 0.125), boxAround([-55, 5.75], 0.0625)],
    [boxAround([-55.5, 5.75], 0.125)],
  ];
  const network = await openNetwork(world.url);
  const page = await desk('log', NARROW_DESK);
  await page.goto(`${network.url}/admin/areas`);

  async function load(geometry) {
    const file = {
      type: 'FeatureCollection',
      name: 'Districts',
      features: [{ type: 'Feature', geometry }],
    };
    await page.getByLabel('File').setInputFiles({
      name: 'districts.json',
      mimeType: 'application/json',
      buffer: Buffer.from(JSON.stringify(file)),
    });
    await submit(page, 'Load');
  }

  await tap(page, 'Draw an area');
  await expect(page.getByRole('region', { name: 'Map of the service areas' })).toHaveCSS(
    'cursor',
    'crosshair',
  );
  await tap(page, 'Load GeoJSON');
  await load({ type: 'Polygon', coordinates: [boxAround([5.75, -55], 0.125)] });
  await expect(modal(page)).toContainText('Latitude and longitude are swapped');
  await load({ type: 'MultiPolygon', coordinates });
  await expect(page.getByLabel('Name')).toHaveValue('Districts');
  await expectText(page, 'A dark patch is a hole');
  network.dropReplies(/./);
  await tap(page, 'Save area');
  await expect(page.locator('form')).toContainText('No connection');
  network.restore();
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await expectText(page, 'That got no answer');
  await expect(page.getByText('No connection')).toHaveCount(0);
  await tap(page, 'Save area');

  await page.getByRole('switch', { name: 'Districts' }).click();
  expect((await areasInTheApp(world))[0].polygon).toEqual({ type: 'MultiPolygon', coordinates });
  await submitAndClose(page, 'Switch off');
  expect(await areasInTheApp(world)).toMatchObject([{ name: 'Paramaribo' }]);

  await chooseAction(page, 'Districts', 'Delete');
  await submitAndClose(page, 'Delete area');
  await expect(button(page, 'Actions for Districts')).toBeHidden();

  await chooseAction(page, 'Paramaribo', 'Edit');
  await page.getByRole('link', { name: 'Change log' }).click();
  await tap(page, 'Discard');
  await expectText(page, 'Deleted a service area');
  network.close();
});
