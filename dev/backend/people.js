import { localDay } from '@tyari/common/cityTime.js';
import { DAY } from '@tyari/common/limits.js';
import { earlier } from '../../backend/utils/clock.js';

/** Adds the people that accounts.js describes. */
export function peopleAdder(db, createdAt) {
  const addUser = (role, { phone, firstName, access }) =>
    db.User.create({ role, phone, firstName, access, createdAt });

  async function addDriver({ phone, fullName, car, hours }) {
    const user = await addUser('driver', { phone, firstName: fullName.split(' ')[0] });
    await db.Driver.create({
      userId: user.id,
      fullName,
      hours,
      vehicleId: (await db.Vehicle.create(car)).id,
      workPhone: phone,
      vettedOn: localDay(earlier(createdAt, 40 * DAY)),
      trainedOn: localDay(earlier(createdAt, 12 * DAY)),
    });
    return user;
  }

  return { addUser, addDriver };
}
