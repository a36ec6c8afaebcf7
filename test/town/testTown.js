import { createPlan } from './townPlan.js';

// A made-up town, in metres east and north. The sea lies north of 3000.
//
//  1200 +-----------+-----------+-----------+  |~~~~~|  +
//       |   track   :  car park :           |  |~~~~~|  |
//   800 +-----------+-----------+-----------+==bridge===+
//       |           |           |           |  |~~~~~|  |
//   400 +---->------+---->------R---->------+  |river|  |     R: no turn from west to north
//       |           |           |           |  |~~~~~|  |
//     0 +-----------+-----------+-----------+  |~~~~~|  +
//       |   ~~~~~~~~~~~ canal ~~~~~~~~~~~~
//  -150 +-----------+
//       0          400         800        1200        1620

const street = (name, tags) => ({ highway: 'residential', name, ...tags });

function addRoads({ node, way, relation }) {
  way('0,0 400,0 800,0 1200,0', street('Keizerstraat'));
  const oneWay = street('Dr. Sophie Redmondstraat', { oneway: 'yes' });
  const intoJunction = way('0,400 400,400 800,400', oneWay);
  way('800,400 1200,400', oneWay);
  way('0,800 400,800 800,800 1200,800', street('Henck Arronstraat'));
  way('0,1200 400,1200 800,1200 1200,1200', street("Van 't Hogerhuysstraat"));
  way('0,-150 0,0 0,400 0,800 0,1200', street('Grote Combéweg'));
  way('400,0 400,400 400,800', street('J.S. Lawtonlaan'));
  way('800,0 800,400', street('Mahonylaan'));
  const outOfJunction = way('800,400 800,800', street('Verlengde Mahonylaan'));
  relation(
    { type: 'restriction', restriction: 'no_left_turn' },
    ['from', intoJunction],
    ['via', node('800,400')],
    ['to', outOfJunction],
  );
  way('1200,0 1200,400 1200,800 1200,1200', street('Waterkant'));
  way('1200,800 1620,800', { highway: 'primary', bridge: 'yes', name: 'Hoge Brug' });
  way('1620,0 1620,800 1620,1200', street('Overkantweg'));
  way('0,-150 400,-150', street('Kanaalweg'));
  way('0,0 -400,200 -400,1000 0,1200', { highway: 'trunk', name: 'Ringweg' });
  way('-400,1000 -2000,1000', street('Kwattaweg'));
  way('-2000,1000 -4000,1000', street('Kwattaweg'));
  way('-2000,1000 -2000,1200', street('Mangostraat'));
  way('1200,1200 1200,1400', street('Mangostraat'));
  way('400,1200 400,1400', street('Tangostraat'));
  way('-2000,1000 -2000,600', street('Leiding 7'));
  way('1620,0 1620,-500 1632,-500 1632,-20 1620,0', street('Gescheiden Weg', { oneway: 'yes' }));
}

function addTraps({ node, way }) {
  way('400,800 400,1200', { highway: 'track' });
  way('800,800 800,1200', { highway: 'service', service: 'parking_aisle' });
  way('100,100 300,100', street('Losse Steeg'));
  way('-4000,1000 -4100,1000 -4100,1100', street('Fuikweg', { oneway: 'yes' }));
  way('0,1400 0,1300 0,1200', street('Bronweg', { oneway: 'yes' }));
  way('800,1200 800,1250 800,1260 800,1400', street('Paaltjesweg'));
  node('800,1260', { barrier: 'bollard' });
  way('-3000,-2000 -2800,-2000', street('Verloren Weg'));
  node('-2900,-1990', { shop: 'yes', name: 'Verloren Winkel' });
  way('400,-150 400,-300', street('Smalle Steeg', { maxwidth: '1.8' }));
  way('1200,0 1620,0', { route: 'ferry', motorcar: 'yes' });
}

function addWater({ way, relation }) {
  relation(
    { type: 'multipolygon', natural: 'water', water: 'river' },
    ['outer', way('1480,-1000 1480,2000 1600,2000')],
    ['outer', way('1480,-1000 1600,-1000 1600,2000')],
    ['inner', way('1510,1500 1570,1500 1570,1700 1510,1700 1510,1500')],
  );
  way('50,-20 1150,-20', { waterway: 'canal', name: 'Stadskanaal' });
  way('6000,3000 0,3000', { natural: 'coastline' });
  way('0,3000 -6000,3000', { natural: 'coastline' });
}

function addPlaces({ node, way }) {
  node('200,200', { place: 'neighbourhood', name: 'Benedenstad' });
  node('1000,1100', { place: 'neighbourhood', name: 'Bovenstad' });
  node('-2500,1100', { place: 'village', name: 'Kwatta' });
  node('100,20', { amenity: 'fast_food', name: 'KFC' });
  node('105,24', { amenity: 'restaurant', name: 'K.F.C.' });
  node('1180,1100', { amenity: 'fast_food', name: 'KFC' });
  node('20,300', { amenity: 'pharmacy', name: 'Apotheek Sibilo' });
  node('1180,600', { amenity: 'pharmacy', name: "Ali's" });
  node('600,820', { amenity: 'school', name: 'Boekoeschool', 'name:en': 'Book Academy' });
  node('20,1000', { name: 'Bureau voor Openbare Gezondheidszorg' });
  node('600,1180', { shop: 'mall', name: 'Plaza 2' });
  node('1640,400', { tourism: 'hotel', name: 'Hotel "Zon & Zee" <1>' });
  way('450,450 750,450 750,750 450,750 450,450', { leisure: 'park', name: 'Stadstuin' });
  node('-1980,700', { 'addr:housenumber': '4' });
  node('500,20', { 'addr:housenumber': '12' });
  node('1000,20', { 'addr:housenumber': '40a' });
  node('790,60', { 'addr:housenumber': '30', 'addr:street': 'Keizerstr.' });
}

/** The town's `{ nodes, ways, relations }`. */
export function testTown() {
  const plan = createPlan();
  for (const add of [addRoads, addTraps, addWater, addPlaces]) add(plan);
  return plan.elements();
}
