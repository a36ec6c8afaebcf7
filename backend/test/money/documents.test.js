import { extractText } from 'unpdf';
import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';
import { TORARICA } from '../../../test/support/places.js';
import { createDocuments, MOST_WAITING } from '../../utils/documents.js';

async function textOf(pdf) {
  const { text } = await extractText(new Uint8Array(await pdf), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

describe('a paid ride', () => {
  const world = worldPerTest();
  let rider, driver, ops, ride;
  const print = (file, headers) => ok(rider.get(`/rides/${ride.id}/${file}`, undefined, headers));
  const refund = (amount = 2) =>
    ok(ops.post(`/ops/rides/${ride.id}/refund`, { amount, reason: 'Late' }));

  beforeEach(async () => {
    rider = await world.addRider({ firstName: 'राधा 🚕' });
    [driver, ops] = [await world.addDriver(), await world.addOps()];
    await ok(ops.patch('/ops/settings', { companyName: 'Old NV', companyTaxNumber: '111' }));
    await rider.book({ pickup: { ...TORARICA, label: 'Xin Peng Supermarket 鑫鹏超市' } });
    ride = await driver.driveTo('completed');
  });

  test('prints Chinese and Devanagari in their own fonts, and leaves out an emoji', async () => {
    const pdf = await print('receipt.pdf');

    expect(await textOf(pdf)).toContain('Rider राधा Pickup Xin Peng Supermarket 鑫鹏超市');
    for (const font of ['NotoSansSC', 'NotoSansDevanagari']) expect(`${pdf}`).toContain(font);
  });

  test('prints the same files after the company, the rider and the driver are renamed', async () => {
    await refund();
    const printBoth = () =>
      Promise.all([print('receipt.pdf'), print('credit-note.pdf?number=CN-0000001')].map(textOf));
    const before = await printBoth();
    await ok(ops.patch('/ops/settings', { companyName: 'New NV', companyTaxNumber: '222' }));
    await ok(ops.patch(`/ops/drivers/${driver.id}`, { fullName: 'Other Driver' }));
    await ok(rider.patch('/me', { firstName: 'Other' }));
    await refund(1);

    expect(await printBoth()).toEqual(before);
    expect(before[1]).toMatch(
      /Old NV Tax number 111 .*CN-0000001.*TY-0000001.*Late.*Credited \$2\.00/,
    );
    expect(await textOf(print('credit-note.pdf?number=CN-0000002'))).toContain('New NV');
  });

  test("prints in the request's language, and else in the user's", async () => {
    const title = async (...request) => (await textOf(print(...request))).match(/Bon|Receipt/)[0];
    expect(await title('receipt.pdf', { 'accept-language': 'nl-SR,en;q=0.5' })).toBe('Bon');
    expect(await title('receipt.pdf?language=nl', { 'accept-language': 'en' })).toBe('Bon');
    await ok(rider.patch('/me', { language: 'nl' }));
    expect(await title('receipt.pdf', { 'accept-language': 'en' })).toBe('Receipt');
    expect(await title('receipt.pdf', { 'accept-language': 'zh' })).toBe('Bon');
  });

  test("keeps its credit note from another rider, also through that rider's own ride", async () => {
    await refund();
    const other = await world.addRider();
    for (const { id } of [ride, await other.book()]) {
      const reply = await other.get(`/rides/${id}/credit-note.pdf?number=CN-0000001`);
      expect(reply).toMatchObject(refusal(404, 'not_found'));
    }
  });
});

test('one asker fills only their own queue, and others pass it', async () => {
  const documents = createDocuments();
  const render = (asker, days) =>
    documents.render({ asker, kind: 'dayCloseCsv', load: async () => ({ days: await days }) });
  let release;
  const slowData = new Promise((resolve) => (release = resolve));
  try {
    const queued = Array.from({ length: MOST_WAITING.ofOneAsker }, () =>
      render('greedy', slowData),
    );

    await expect(render('greedy', [])).rejects.toMatchObject({ code: 'too_many_requests' });
    expect(`${await render('other', [])}`).toContain('Date,Time');
    release([]);
    await Promise.all(queued);
    expect(`${await render('greedy', [])}`).toContain('Date,Time');
  } finally {
    await documents.stop();
  }
});
