// prettier-ignore
const ROWS = [
  'noord north', 'oost east', 'zuid south',
  'eerste first', 'tweede second', 'derde third', 'vierde fourth',
  'nieuwe nieuw new nyun', 'oude old owru', 'grote big great bigi', 'kleine small little pikin',
  'verlengde extension', 'centrale centraal central main', 'rode red', 'kruis cross',

  'plein square pren', 'brug bridge broki', 'tuin garden dyari', 'haven harbour harbor port',
  'huis house oso', 'centrum center', 'kantoor office', 'kerk church', 'fabriek factory',
  'kazerne barracks', 'standbeeld statue', 'stichting foundation', 'instituut institute',

  'ministerie ministry min', 'zaken affairs', 'kabinet cabinet', 'nationale nationaal national',
  'arbeid labour labor', 'binnenlandse home interior', 'buitenlandse foreign',
  'defensie defence defense', 'financien finance', 'handel trade', 'industrie industry',
  'justitie justice', 'landbouw agriculture', 'onderwijs education', 'openbare public',
  'sociale social', 'volksgezondheid gezondheid gezondheidszorg health', 'werken works',
  'hof kantongerecht rechtbank court courthouse', 'belasting belastingen tax',
  'cultureel cultuur cultural culture', 'medisch medische medical',
  'spoedeisendehulp eerstehulp spoedhulp ehbo firstaid casualty',

  'katholieke catholic', 'lutherse lutheran', 'evangelische evangelical',
  'kathedraal cathedral basiliek basilica', 'islamitische islamic muslim', 'synagoge joodse jewish',

  'nederlandse holland hollandse nl', 'duitsland duitse germany german',
  'india indiase indian', 'guyana guyanese', 'venezuela venezolaanse venezuelan',
  'indonesie indonesia indonesische indonesian', 'cuba cubaanse cuban',
];

/** The map mixes Dutch and English names, so each word of a row may stand for the others. */
export const SYNONYMS = new Map(
  ROWS.map((row) => row.split(' ')).flatMap((words) => words.map((word) => [word, words])),
);
