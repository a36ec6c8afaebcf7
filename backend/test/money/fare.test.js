import fc from 'fast-check';
import { fareFor, fareLines } from '../../services/money/fare.js';

const cents = (amount) => Number(amount.replace('.', ''));

test.each([
  [2000, '2.00', '3.30', '0.20', '5.00'],
  [2120, '2.12', '3.50', '0.00', '5.00'],
  [2300, '2.30', '3.80', '0.00', '5.30'],
  [5100, '5.10', '8.42', '0.00', '9.92'],
  [6395, '6.40', '10.56', '0.00', '12.06'],
  [6404.9, '6.40', '10.56', '0.00', '12.06'],
])('%d m is priced as %s km', (metres, distanceKm, distanceCharge, minimumAdjustment, total) => {
  expect(fareFor(metres)).toEqual({
    distanceKm,
    hailingFee: '1.50',
    distanceCharge,
    minimumAdjustment,
    total,
  });
});

test('any fare matches whole-number arithmetic, and its lines add up to it', () => {
  const agrees = fc.property(fc.nat(100_000), (metres) => {
    const fare = fareFor(metres);
    const tensOfMetres = Math.floor((metres + 5) / 10);
    const expected = Math.max(500, 150 + Math.floor((165 * tensOfMetres + 50) / 100));

    expect(cents(fare.total)).toBe(expected);
    expect(fareLines(fare).reduce((sum, line) => sum + cents(line.amount), 0)).toBe(expected);
  });
  fc.assert(agrees, { seed: 597, numRuns: 2000 });
});
