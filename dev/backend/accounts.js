const DAYS = { start: '07:00', end: '15:00', days: [1, 2, 3, 4, 5] };
const EVENINGS = { start: '15:00', end: '23:00', days: [2, 3, 4, 5, 6] };

const RANGE_KM = {
  'BYD Atto 3': 350,
  'BYD Dolphin': 340,
  'BYD Seagull': 230,
  'Hyundai Kona Electric': 400,
  'Nissan Leaf': 240,
};

const driver = (phone, fullName, [model, plate, colour], hours) => ({
  phone,
  fullName,
  car: { model, plate, colour, rangeKm: RANGE_KM[model] },
  hours,
});

export const OPS_LOGIN = { phone: '+5978990001', firstName: 'Marlies', access: 'manager' };
export const LIMITED_OPS_LOGINS = [
  { phone: '+5978990005', firstName: 'Orlando', access: 'dispatcher' },
  { phone: '+5978990006', firstName: 'Sunita', access: 'bookkeeper' },
];
export const DRIVER_LOGIN = driver(
  '+5978990002',
  'Ravi Kensmil',
  ['BYD Dolphin', 'PE 10-01', 'White'],
  DAYS,
);

export const SIMULATED_DRIVERS = [
  driver('+5978990011', 'Shanice Pinas', ['BYD Atto 3', 'PE 24-17', 'Blue'], DAYS),
  driver('+5978990012', 'Wesley Kromo', ['Nissan Leaf', 'PE 31-08', 'Silver'], DAYS),
  driver('+5978990013', 'Priya Ramdin', ['BYD Dolphin', 'PE 45-62', 'White'], EVENINGS),
  driver('+5978990014', 'Kevin Tjon', ['Hyundai Kona Electric', 'PE 52-90', 'Grey'], EVENINGS),
];

export const TRAINEE = driver('+5978990003', 'Jill Amatsoero', [
  'BYD Seagull',
  'PE 60-44',
  'Green',
]);
export const LEAVER = driver('+5978990004', 'Glenn Wijnerman', [
  'Nissan Leaf',
  'PE 18-73',
  'Black',
]);

export const SAMPLE_RIDERS = ['Anjali', 'Dwight', 'Mei', 'Soraya', 'Jerrel', 'Naomi'].map(
  (firstName, index) => ({ phone: `+597899002${index}`, firstName }),
);

/** Who phones the desk: someone with no app, and two guests of a hotel. */
export const SAMPLE_CALLERS = [
  { phone: '+5978990030', firstName: 'Wilma', language: 'nl' },
  { phone: '+597400100', firstName: 'Mr Jansen' },
  { phone: '+597400100', firstName: 'Ms Okafor' },
];

// These two are not seeded. They are added when a setting calls for a rush.

export const RESERVE_DRIVERS = Array.from({ length: 21 }, (_, index) =>
  driver(`+5978990${100 + index}`, `Reserve ${index + 1}`, [
    'BYD Dolphin',
    `PE 70-${10 + index}`,
    'White',
  ]),
);

export const SIMULATED_RIDERS = Array.from({ length: 1000 }, (_, index) => ({
  phone: `+597899${1000 + index}`,
  firstName: SAMPLE_RIDERS[index % SAMPLE_RIDERS.length].firstName,
}));

export const SEEDED_PHONES = [
  ...SAMPLE_CALLERS,
  OPS_LOGIN,
  ...LIMITED_OPS_LOGINS,
  DRIVER_LOGIN,
  LEAVER,
  TRAINEE,
  ...SIMULATED_DRIVERS,
  ...SAMPLE_RIDERS,
].map(({ phone }) => phone);
