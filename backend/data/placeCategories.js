// Rows are [category, kind, OpenStreetMap tags, words that people search by]. The first row with
// a matching tag wins, and a bare key matches any value. The kind picks the icon in the app.
// prettier-ignore
const ROWS = [
  ['street', 'street', '', ''],
  ['neighbourhood', 'neighbourhood', 'place=suburb,quarter,neighbourhood,town,village,hamlet,locality', ''],
  ['airport', 'airport', 'aeroway=aerodrome,terminal', 'airport vliegveld luchthaven airfield'],
  ['hospital', 'hospital', 'amenity=hospital healthcare=hospital', 'hospital ziekenhuis ziekenhuizen hospitaal atoso'],
  ['pharmacy', 'pharmacy', 'amenity=pharmacy healthcare=pharmacy', 'pharmacy pharmacies apotheek apotheken apoteiki drugstore chemist'],
  ['dentist', 'hospital', 'amenity=dentist healthcare=dentist', 'dentist tandarts'],
  ['clinic', 'hospital', 'amenity=clinic,doctors healthcare', 'clinic kliniek polikliniek poli doctor huisarts datra'],
  ['hotel', 'hotel', 'tourism=hotel,motel,guest_house,hostel,apartment', 'hotel guesthouse pension hostel'],
  ['restaurant', 'restaurant', 'amenity=restaurant,fast_food,food_court,ice_cream', 'restaurant eethuis eten food'],
  ['cafe', 'restaurant', 'amenity=cafe', 'cafe koffie coffee'],
  ['bar', 'bar', 'amenity=bar,pub,nightclub', 'bar pub kroeg nightclub nachtclub'],
  ['casino', 'bar', 'amenity=casino', 'casino'],
  ['mall', 'mall', 'shop=mall', 'mall winkelcentrum shoppingmall shoppingcentre'],
  ['market', 'market', 'amenity=marketplace', 'market markt wowoyo'],
  ['supermarket', 'supermarket', 'shop=supermarket,convenience', 'supermarket supermarkt grocery'],
  ['bank', 'bank', 'amenity=bank,atm', 'bank atm pinautomaat geldautomaat cashmachine'],
  ['cambio', 'bank', 'amenity=bureau_de_change', 'cambio wisselkantoor exchange moneyexchange currencyexchange'],
  ['fuel', 'fuel', 'amenity=fuel', 'fuel petrol petrolstation gasstation tankstation pomp pompstation benzinestation benzinepomp servicestation'],
  ['university', 'school', 'amenity=university,college', 'university universiteit hogeschool'],
  ['school', 'school', 'amenity=school,kindergarten', 'school scholen skoro'],
  ['library', 'school', 'amenity=library', 'library bibliotheek'],
  ['cemetery', 'park', 'amenity=grave_yard landuse=cemetery', 'cemetery begraafplaats kerkhof berpe'],
  ['church', 'worship', 'religion=christian', 'church kerk kerki'],
  ['mosque', 'worship', 'religion=muslim', 'mosque moskee masjid masdjid'],
  ['temple', 'worship', 'religion=hindu,buddhist', 'temple tempel mandir'],
  ['synagogue', 'worship', 'religion=jewish', 'synagogue synagoge'],
  ['worship', 'worship', 'amenity=place_of_worship', 'gebedshuis'],
  ['police', 'government', 'amenity=police', 'police policestation politie politiebureau politiepost skowtu'],
  ['fireStation', 'government', 'amenity=fire_station', 'firestation firedepartment brandweer'],
  ['postOffice', 'government', 'amenity=post_office', 'postoffice postkantoor'],
  ['embassy', 'government', 'amenity=embassy office=diplomatic', 'embassy ambassade consulate consulaat'],
  ['government', 'government', 'amenity=townhall,courthouse,prison office=government', 'government overheid ministry'],
  ['museum', 'sight', 'tourism=museum,gallery', 'museum'],
  ['cinema', 'sight', 'amenity=cinema', 'cinema bioscoop movies kino'],
  ['theatre', 'sight', 'amenity=theatre,arts_centre', 'theatre theater schouwburg'],
  ['zoo', 'park', 'tourism=zoo', 'zoo dierentuin'],
  ['park', 'park', 'leisure=park,garden,playground,nature_reserve', 'park'],
  ['stadium', 'sport', 'leisure=stadium', 'stadium stadion'],
  ['pool', 'sport', 'leisure=swimming_pool,water_park sport=swimming', 'swimmingpool pool zwembad'],
  ['gym', 'sport', 'leisure=fitness_centre,sports_centre', 'gym fitness sportschool'],
  ['sport', 'sport', 'leisure=pitch,golf_course,sports_hall sport', 'sportveld'],
  ['bus', 'transport', 'amenity=bus_station', 'bus busstation bushalte busstop'],
  ['ferry', 'transport', 'amenity=ferry_terminal', 'ferry veerboot steiger jetty'],
  ['carRental', 'transport', 'amenity=car_rental', 'carrental carhire autoverhuur'],
  ['parking', 'transport', 'amenity=parking', 'parking parkeerplaats carpark'],
  ['sight', 'sight', 'tourism=attraction,viewpoint,artwork historic place=square', 'attraction bezienswaardigheid'],
  ['bakery', 'shop', 'shop=bakery', 'bakery bakker bakkerij'],
  ['butcher', 'shop', 'shop=butcher', 'butcher slager slagerij'],
  ['hairdresser', 'shop', 'shop=hairdresser', 'hairdresser barber kapper kapsalon'],
  ['hardware', 'shop', 'shop=hardware,doityourself,building_materials', 'hardware bouwmarkt'],
  ['optician', 'shop', 'shop=optician', 'optician opticien optiek'],
  ['jeweller', 'shop', 'shop=jewelry', 'jeweller juwelier'],
  ['shop', 'shop', 'shop', ''],
  ['place', 'place', 'amenity tourism leisure office craft club building man_made landuse', ''],
];

const listOf = (text) => text.split(' ').filter(Boolean);

function toTagRule(text) {
  const [key, values] = text.split('=');
  return { key, values: values?.split(',') };
}

export const PLACE_CATEGORIES = Object.fromEntries(
  ROWS.map(([category, kind, tags, words]) => [
    category,
    { kind, tagRules: listOf(tags).map(toTagRule), words: listOf(words) },
  ]),
);
