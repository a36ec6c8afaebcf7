import { MAX_LENGTH } from '@tyari/common/limits.js';
import fc from 'fast-check';
import { areaOver, at, gridOf } from '../../../test/town/townPlan.js';
import { describeWithEngine, townMap } from './townMap.js';

const WEST_BANK = [areaOver(-5000, -3000, 1500, 2000)];

describeWithEngine('search in the test town', () => {
  const town = townMap();
  const reply = (text, options) =>
    town.geocoder.search(text, { areas: WEST_BANK, near: at(0, 0), ...options });
  const search = (...query) => reply(...query).places;
  const labels = (...query) => search(...query).map(({ label }) => label);
  const details = (...query) => search(...query).map(({ detail }) => detail);

  test.each([
    [
      'Keizerstraat',
      ['Keizerstraat', 'keizer straat', 'Keizerstr.', '  KEIZER  STR ', 'Keizer Street', 'keiz'],
    ],
    [
      'Keizerstraat',
      ['Kiezerstraat', 'Keizrstraat', 'Keizerstraad', 'Keyserstraat', 'Keizerweg', 'kezierst'],
    ],
    ['Grote Combéweg', ['grote combeweg', 'Gr. Combe\u0301weg', 'grotecombeweg']],
    [
      "Van 't Hogerhuysstraat",
      ['Van ‘t Hogerhuysstraat', 'van t hogerhuis straat', 'Hogerhuysstr'],
    ],
    [
      'Dr. Sophie Redmondstraat',
      ['dokter sophie redmondstraat', 'S. Redmondstraat', 'redmond', 'dokt'],
    ],
    ['J.S. Lawtonlaan', ['Lawtonlaan', 'lawtonln', 'JS Lawton ln', 'drs. John Lawtonlaan']],
    ['Verlengde Mahonylaan', ['verl. mahonylaan']],
    ['Mahonylaan', ['mahonylaan']],
    ['Henck Arronstraat', ['Gravenstraat', 'graven str']],
    ['Boekoeschool', ['book academy', 'Buku school', 'school boekoe', 'Boekoeschool ingang']],
    ['Plaza 2', ['plaza 2', 'winkelcentrum']],
    ['Bovenstad', ['bovenstad']],
    ['Bureau voor Openbare Gezondheidszorg', ['BOG', 'b.o.g.', 'public health']],
    ['Hoge Brug', ['hoge bridge']],
    ['Apotheek Sibilo', ['nearest pharmacy', 'pharmacy near me', 'tegenover sibilo', 'to sibilo']],
    [
      "Ali's",
      ['apotheek bij de hoge brug', 'pharmacy near Hoge Brug', 'hoge brug apotheek', 'alis ph'],
    ],
  ])('%s comes first for %j', (label, queries) => {
    expect(queries.map((query) => labels(query)[0])).toEqual(queries.map(() => label));
  });

  test('a result has a spot, two lines and a kind', () => {
    expect(search('sibilo')).toEqual([
      {
        lat: expect.closeTo(at(20, 300).lat, 5),
        lng: expect.closeTo(at(20, 300).lng, 5),
        label: 'Apotheek Sibilo',
        detail: 'Grote Combéweg, Benedenstad',
        kind: 'pharmacy',
        needsPin: false,
        isGuess: false,
      },
    ]);
  });

  test('a place that is mapped twice appears once, and the nearer branch leads', () => {
    expect(details('kfc')).toEqual(['Keizerstraat, Benedenstad', 'Waterkant, Bovenstad']);
    expect(details('kfc', { near: at(1200, 1200) })[0]).toBe('Waterkant, Bovenstad');
    expect(details('kfc waterkant')).toEqual(['Waterkant, Bovenstad']);
    expect(details('kfc gravenstraat')[0]).toBe('Waterkant, Bovenstad');
  });

  test.each(['apotheek', 'pharmacy'])('"%s" lists that kind, nearest first', (word) => {
    expect(labels(word)).toEqual(['Apotheek Sibilo', "Ali's"]);
    expect(labels(word, { near: at(1200, 600) })).toEqual(["Ali's", 'Apotheek Sibilo']);
  });

  test('a long street is one result, whose spot the rider must confirm', () => {
    expect(search('kwattaweg').filter(({ kind }) => kind === 'street')).toMatchObject([
      { needsPin: true },
    ]);
    expect(search('keizerstraat')[0].needsPin).toBe(false);
  });

  test('two streets that share a name are two, and a near namesake follows them', () => {
    expect(labels('mangostraat')).toEqual(['Mangostraat', 'Mangostraat', 'Tangostraat']);
    expect(details('mangostraat').slice(0, 2)).toEqual(['Bovenstad', 'Kwatta']);
  });

  test.each([
    ['Keizerstraat 12', 'Keizerstraat 12', '500,20'],
    ['keizerstr.12', 'Keizerstraat 12', '500,20'],
    ['12 Keizerstraat', 'Keizerstraat 12', '500,20'],
    ['Keizerstraat no. 12 boven', 'Keizerstraat 12', '500,20'],
    ['Keizerstraat #12-14, Paramaribo', 'Keizerstraat 12', '500,20'],
    ['Keizerstraat B.R. no. 12', 'Keizerstraat 12', '500,20'],
    ['Keizerstraat 40 a', 'Keizerstraat 40A', '1000,20'],
    ['Keizerstraat 30', 'Keizerstraat 30', '790,60'],
    ['Leiding 7 no. 4', 'Leiding 7 4', '-1980,700'],
    ['Keizerstraat hoek Lawtonlaan', 'Keizerstraat / J.S. Lawtonlaan', '400,0'],
    ['Keizerstraat / J.S. Lawtonlaan', 'Keizerstraat / J.S. Lawtonlaan', '400,0'],
    ['Keizerstraat / Lawtonlaan, Paramaribo', 'Keizerstraat / J.S. Lawtonlaan', '400,0'],
    ['Keizerstraat en Lawtonlaan, Benedenstad', 'Keizerstraat / J.S. Lawtonlaan', '400,0'],
    ['Keizerstraat hoek Lawtonlaan 35', 'Keizerstraat / J.S. Lawtonlaan', '400,0'],
    ['Keizerstraat/Waterkant', 'Keizerstraat / Waterkant', '1200,0'],
    ['Keizerstraat 12 P.O. Box 1854', 'Keizerstraat 12', '500,20'],
    ['Keizerstraat 12 t.o. de kerk', 'Keizerstraat 12', '500,20'],
    ['Keizerstraat 12 unit 4, tel. 471234', 'Keizerstraat 12', '500,20'],
    ['Bakkerij Xyzzy, Keizerstraat 12', 'Keizerstraat 12', '500,20'],
    ['hoek Gravenstraat en Waterkant', 'Henck Arronstraat / Waterkant', '1200,800'],
  ])('"%s" is an address', (query, label, spot) => {
    const [place] = search(query);
    expect(place).toMatchObject({ label, kind: 'address', needsPin: false });
    expect(gridOf(place)).toBe(spot);
  });

  test('a number that the map lacks is kept, and its pin starts at the closest number', () => {
    const [place] = search('Keizerstraat 44');
    expect(place).toMatchObject({ label: 'Keizerstraat 44', needsPin: true });
    expect(gridOf(place)).toBe('1000,20');
  });

  test("a number in a street's name is no house number", () => {
    expect(labels('leiding 7')).toEqual(['Leiding 7']);
  });

  test('only what lies inside the areas is found', () => {
    expect(labels('zon en zee')).toEqual([]);
    expect(labels('zon en zee', { areas: [areaOver(1500, 0, 2000, 2000)] })).toEqual([
      'Hotel "Zon & Zee" <1>',
    ]);
    expect(labels('kfc', { areas: [] })).toEqual([]);
  });

  test('what lies outside is listed apart, and a mapped house there is never pinned inside', () => {
    const areas = [areaOver(-500, -500, 900, 2000)];
    const outsideOnly = (place) => ({ places: [], outside: [place], isBestOutside: true });
    expect(reply('zon en zee')).toMatchObject(outsideOnly({ kind: 'hotel' }));
    expect(reply('verloren winkel', { areas })).toMatchObject(outsideOnly({ kind: 'shop' }));
    expect(reply('Keizerstraat 40a', { areas })).toMatchObject(
      outsideOnly({ label: 'Keizerstraat 40A', needsPin: false }),
    );
    expect(reply('Keizerstraat 44', { areas })).toMatchObject(outsideOnly({ needsPin: true }));
    expect(reply('Keizerstraat hoek Waterkant', { areas })).toMatchObject(
      outsideOnly({ label: 'Keizerstraat / Waterkant' }),
    );
    expect(reply('Keizerstraat 14', { areas })).toMatchObject({
      places: [{ needsPin: true }],
      outside: [],
    });
    expect(reply('kfc', { areas })).toMatchObject({
      places: [{ detail: 'Keizerstraat, Benedenstad' }],
      outside: [{ detail: 'Waterkant, Bovenstad' }],
      isBestOutside: false,
    });
  });

  test.each([
    ['Keizrstraat 12', 'Keizerstraat 12', false],
    ['Keizerweg 12', 'Keizerstraat 12', true],
    ['Sibilolaan 1b', 'Apotheek Sibilo', true],
    ['Redmostraat 183', 'Dr. Sophie Redmondstraat 183', true],
    ['Lawtonlaan, Kwatta', 'J.S. Lawtonlaan', true],
    ['kom naar de stadstuin aub', 'Stadstuin', true],
  ])('"%s" gives %s as a guess', (query, label, needsPin) => {
    expect(search(query)[0]).toMatchObject({ label, isGuess: true, needsPin });
  });

  test('a street is still offered when the next word fits a near namesake', () => {
    expect(labels('Tangostraat, Kwatta')).toEqual(['Mangostraat', 'Tangostraat']);
  });

  test('a street that leaves the area is offered at its part inside', () => {
    const [place] = search('kwattaweg', { areas: [areaOver(-900, 0, 0, 2000)] });
    expect(place.lng).toBeGreaterThan(at(-900, 0).lng);
    expect(place.needsPin).toBe(false);
  });

  test.each(['verloren', '', ' ?! ', 'xyzzy', 'constructor', 'apotheek xyzzy', 'sibilo kwatta'])(
    '"%s" finds nothing',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );

  test('no text breaks it', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        'hoek',
        'k',
        'str',
        '12',
        'dr',
        'Keizerstraat',
        '/',
        '%',
        'geo:',
        '5.123',
        '°',
        'XXXX+XX',
        'XXXXXXXX+XX',
      ),
    );
    const holds = (pieces) => search(pieces.join(' ').slice(0, MAX_LENGTH.search)).length <= 8;
    fc.assert(fc.property(fc.array(piece, { maxLength: 40 }), holds), { seed: 1, numRuns: 500 });
  });

  test.each([
    [at(25, 305), 'Apotheek Sibilo', 'pharmacy'],
    [at(505, 10), 'Keizerstraat 12', 'address'],
    [at(790, 60), 'Keizerstraat 30', 'address'],
    [at(800, 70), 'Mahonylaan', 'street'],
    [at(1300, 805), 'Waterkant', 'street'],
    [at(1150, 200), 'Waterkant', 'street'],
    [at(-2500, 2000), 'Kwatta', 'neighbourhood'],
    [{ lat: 0, lng: 0 }, null, 'place'],
  ])('a pin at %j stays there, and is called %s', (pin, label, kind) => {
    expect(town.geocoder.nameSpot(pin)).toMatchObject({ ...pin, label, kind });
  });
});
