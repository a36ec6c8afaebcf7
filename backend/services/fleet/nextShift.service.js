import { MINUTE } from '@tyari/common/limits.js';
import { nextWorkStart } from '@tyari/common/shiftHours.js';
import { Op } from 'sequelize';
import { earlier } from '../../utils/clock.js';

// While a driver is only this late, naming the shift after theirs would turn riders away.
const STILL_EXPECTED_MS = 30 * MINUTE;

export function createNextShiftService({ db, clock }) {
  /** With no one on shift, when the next driver's fixed hours start. Otherwise, or if unknown, null. */
  async function carsExpectedAt() {
    if (await db.Driver.count({ where: { onShift: true } })) return null;
    const having = (association, where) => ({ association, where, attributes: [] });
    const drivers = await db.Driver.findAll({
      attributes: ['hours'],
      where: { hours: { [Op.not]: null } },
      include: [
        having('user', { role: 'driver', deactivatedAt: null, deletionRequestedAt: null }),
        having('vehicle', { retiredAt: null, outOfService: false }),
      ],
      group: 'hours',
      raw: true,
    });
    const now = clock.now();
    const [first] = drivers
      .map(({ hours }) => nextWorkStart(hours, earlier(now, STILL_EXPECTED_MS)))
      .sort((one, other) => one - other);
    return first > now ? first : null;
  }

  return { carsExpectedAt };
}
