/**
 * What else people call a street, a chain or an office, keyed by words that its name on the map ends with.
 * Many streets were renamed, and the old names are still in daily use.
 */
export const OTHER_NAMES = {
  'Henck Arronstraat': ['Gravenstraat', 'Henk Arronstraat'],
  Pengelstraat: ['Wanicastraat', 'Jopie Pengelstraat'],
  Lachmonstraat: ['Coppenamestraat'],
  Derbystraat: ['Rust en Vredestraat', 'Frederik Derbystraat'],
  'Afi Jabbastraat': ['Nepveustraat'],
  Brumastraat: ['Weidestraat', 'Eddy Brumastraat'],
  'Sophie Redmondstraat': ['Steenbakkersgracht'],
  'Indira Gandhiweg': ['Pad van Wanica'],
  'Martin Luther Kingweg': ['Highway', 'MLK-weg'],
  'Anton de Komstraat': ['Pontewerfstraat'],
  'Letitia Vriesdelaan': ['Cultuurtuinlaan'],
  'De Mirandastraat': ['Oranjestraat'],
  Frimangronplein: ['Bronsplein'],
  Kwattaweg: ['Weg naar Kwatta'],
  Kernkampweg: ['Prof. W.J.A. Kernkampweg'],
  Waterkant: ['Waterfront', 'Waterside', 'Watrasei'],
  'Jules Wijdenboschbrug': ['Bosjebrug', 'Surinamebrug', 'Wijdenbosch Bridge'],

  KFC: ['Kentucky Fried Chicken'],
  "McDonald's": ['Mac Donalds', 'McD'],
  'Surinaamsche Bank': ['DSB'],
  DSB: ['De Surinaamsche Bank'],
  'Republic Bank': ['RBC', 'RBTT'],
  Postspaarbank: ['SPSB'],
  Volkscredietbank: ['VCB'],
  EBS: ['Energiebedrijven Suriname'],
  SWM: ['Surinaamsche Waterleiding Maatschappij'],
  SZF: ['Staatsziekenfonds'],
  Staatsziekenfonds: ['SZF'],
  'Surinam Airways': ['SLM'],
  'Burger King': ['BK'],

  'Binnenlandse Zaken': ['BiZa'],
  'Buitenlandse Zaken': ['BuZa'],
  'Wetenschap en Cultuur': ['MinOWC', 'MINOV'],
  'Commerce and Industry': ['Kamer van Koophandel en Fabrieken', 'KKF'],
  'Tax Office': ['Belastingdienst', 'Belastingkantoor'],
  Hoofdpostkantoor: ['Main Post Office'],
};
