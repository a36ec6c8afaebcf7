import { AS_FILE, deskPerTest } from '../../../test/support/desk.js';

const { world, ops } = deskPerTest();
const DUTCH = { 'accept-language': 'nl' };

test('a refusal names its cause as a code, and says it in Dutch alone', async () => {
  const driver = await world.addDriver();
  const addDriver = (more) =>
    ops.post('/ops/drivers', { fullName: 'Mei Chin', phone: '7412345', ...more }, DUTCH);
  const addCar = (plate) =>
    ops.post('/ops/vehicles', { model: 'Leaf', colour: 'Wit', plate }, DUTCH);
  const readFile = (text) =>
    ops.post('/ops/areas/read-file', Buffer.from(text), { ...AS_FILE, ...DUTCH });

  for (const [reply, code, details, message] of [
    [
      addDriver({ fullName: ' ' }),
      'invalid_input',
      { field: 'fullName', problem: 'required' },
      'Er ontbreekt een verplichte waarde.',
    ],
    [
      addDriver({ fullName: 'a'.repeat(101) }),
      'invalid_input',
      { problem: 'too_long' },
      'Gebruik maximaal 100 tekens.',
    ],
    [
      addDriver({ workPhone: '12' }),
      'invalid_input',
      { field: 'workPhone' },
      'Dit telefoonnummer bestaat niet. Controleer de cijfers.',
    ],
    [addDriver({ vettedOn: '2027-02-30' }), 'invalid_input', {}, 'Deze datum bestaat niet.'],
    [addDriver({ vettedOn: '2028-01-01' }), 'invalid_input', {}, 'Deze datum ligt in de toekomst.'],
    [
      addDriver({ vehicleId: '7' }),
      'invalid_input',
      { hint: 'vehicleId must be a uuid' },
      expect.stringMatching(/^Er klopt iets niet/),
    ],
    [addCar('--'), 'invalid_input', { field: 'plate' }, 'Een kenteken heeft letters of cijfers.'],
    [
      addDriver({ phone: driver.phone }),
      'phone_taken',
      {},
      'Dit nummer is al van chauffeur Ravi Kensmil.',
    ],
    [
      addDriver({ phone: ops.phone }),
      'phone_taken',
      {},
      'Dit nummer is al van Marlies van de centrale.',
    ],
    [
      readFile('{"type": "Pol'),
      'not_geojson',
      { problem: 'unreadable' },
      expect.stringMatching(/^Dit bestand is onvolledig/),
    ],
  ]) {
    expect((await reply).body.error).toMatchObject({ code, details, message });
  }
});
