// Rows are [lat, lng, name, ...other names], under a category of placeCategories.js.
// prettier-ignore
const ROWS = {
  hospital: [
    [5.8363, -55.1834, 'Academisch Ziekenhuis Paramaribo', 'AZP', 'AZ', 'Academic Hospital', 'University Hospital', 'Spoedeisende Hulp', 'SEH', 'Emergency Room'],
    [5.8322, -55.1564, "'s Lands Hospitaal", 'Lands Hospital', 'Lanti Atoso', 'LH'],
    [5.8324, -55.1525, 'Sint Vincentius Ziekenhuis', 'RKZ', 'SVZ', 'RK Ziekenhuis', 'Rooms-Katholiek Ziekenhuis', "St Vincent's Hospital"],
    [5.8219, -55.1838, 'Diakonessenhuis', 'Diakonessen Ziekenhuis', 'Diaconessenhuis', 'Deaconess Hospital'],
  ],
  clinic: [
    [5.833, -55.1327, 'RCR Medical Centre'],
    [5.8362, -55.1893, 'Revalidatiecentrum Paramaribo', 'Rehabilitation Centre'],
  ],
  mall: [
    [5.81905, -55.20493, 'Hermitage Mall', 'Hermitage Shopping Mall'],
    [5.856, -55.1732, 'International Mall of Suriname', 'IMS'],
    [5.8464, -55.1377, 'Maretraite Mall', 'Ma Retraite Mall'],
    [5.8258, -55.1611, 'Times Mall'],
    [5.8194, -55.203, 'Connection Mall'],
    [5.8244, -55.159, 'Jodenbree Mall'],
  ],
  market: [
    [5.8233, -55.159, 'Centrale Markt', 'Central Market', 'Grote Markt', 'Bigi Wowoyo'],
    [5.8237, -55.1577, 'Vreedzaammarkt', 'Vreedzaam Market', 'Marronmarkt', 'Maroon Market', 'Witches Market'],
    [5.8566, -55.1422, 'Saoenah Markt', 'Javaanse Markt', 'Javanese Market', 'Markt Noord'],
  ],
  supermarket: [
    [5.8347, -55.1482, 'Combé Markt', 'Combé Market'],
    [5.832, -55.19, "Choi's Supermarket", "Choi's Zuid", "Choi's South"],
    [5.8482, -55.1345, "Choi's Supermarkt", "Choi's Noord", "Choi's North"],
    [5.8279, -55.1878, 'Tulip', 'Tulip Supermarket'],
  ],
  shop: [
    [5.8188, -55.1741, 'Kirpalani', "Kirpalani's Super Store"],
    [5.8251, -55.1604, 'Readytex', 'Readytex Souvenirs'],
  ],
  hotel: [
    [5.82811, -55.14656, 'Torarica Hotel & Casino', 'Torarica', 'Torarica Resort'],
    [5.8271, -55.1477, 'Royal Torarica'],
    [5.8295, -55.1438, 'Eco Torarica', 'Eco Resort Inn'],
    [5.8322, -55.135, 'Courtyard by Marriott', 'Marriott'],
    [5.8266, -55.1603, 'Hotel Krasnapolsky', 'Kras'],
    [5.826, -55.1604, 'Radisson Hotel Paramaribo', 'Radisson'],
    [5.8288, -55.1474, 'Ramada Princess', 'Ramada by Wyndham'],
    [5.8286, -55.1472, 'Queens Hotel'],
    [5.8324, -55.1381, 'Residence Inn'],
    [5.8135, -55.1885, 'Jacana Amazon Wellness Resort', 'Jacana'],
    [5.8271, -55.1579, 'Spanhoek Hotel'],
    [5.828, -55.1561, 'Hotel Palacio'],
    [5.8339, -55.1525, 'Greenheart Hotel'],
    [5.825, -55.2027, 'Hotel Babylon'],
    [5.8557, -55.1362, 'North Resort'],
    [5.8288, -55.1478, 'Zeelandia Suites'],
    [5.8286, -55.1514, 'Zus & Zo'],
  ],
  restaurant: [
    [5.8281, -55.1479, "'t Vat Sidewalk Café", "'t Vat", 'Het Vat'],
    [5.825, -55.1542, 'De Waag', 'Waaggebouw', 'Weigh House'],
  ],
  museum: [
    [5.8252, -55.1497, 'Fort Zeelandia', 'Surinaams Museum', 'Suriname Museum', 'Fort Zeelandia Complex'],
    [5.8334, -55.1574, 'Koto Museum'],
  ],
  sight: [
    [5.8262, -55.1515, 'Onafhankelijkheidsplein', 'Independence Square', 'Srefidensi Pren', 'Oranjeplein', 'Gouvernementsplein', 'Eenheidsplein'],
    [5.8268, -55.1513, 'Presidentieel Paleis', 'Presidential Palace', 'Gouvernementsgebouw'],
    [5.825, -55.163, 'Kwakoeplein', 'Standbeeld van Kwakoe', 'Kwakoe Statue', 'Kwaku Square'],
    [5.8555, -55.1412, 'Sana Budaya'],
    [5.8259, -55.1521, 'Congreshal', 'Congress Hall'],
  ],
  church: [
    [5.8287, -55.1539, 'Sint-Petrus-en-Pauluskathedraal', 'Kathedraal', 'Cathedral', 'Saint Peter and Paul Cathedral', 'Kathedrale Basiliek', 'Basilica', 'Houten Kathedraal', 'Wooden Cathedral'],
    [5.8272, -55.1553, 'Centrumkerk', 'Hervormde Kerk', 'Dutch Reformed Church'],
    [5.8254, -55.1608, 'Grote Stadskerk', 'Mama Kerki', 'EBG Stadskerk', 'Moravian Church'],
  ],
  mosque: [[5.8286, -55.1599, 'Moskee Keizerstraat', 'SIV Moskee', 'Surinaamse Islamitische Vereniging', 'Grote Moskee']],
  synagogue: [[5.8285, -55.1592, 'Synagoge Neve Shalom', 'Neveh Shalom Synagogue']],
  temple: [[5.8194, -55.1747, 'Arya Dewaker Mandir', 'Arya Dewaker']],
  park: [
    [5.8279, -55.1499, 'Palmentuin', 'Palm Garden', 'Palm Gardens', 'Garden of Palms', 'Palm Tree Garden'],
    [5.8699, -55.12, 'Clevia Park'],
    [5.8436, -55.1592, 'Cultuurtuin', 'Botanische Tuin', 'Botanical Garden'],
  ],
  zoo: [[5.8475, -55.1598, 'Paramaribo Zoo']],
  cinema: [[5.8179, -55.2056, 'TBL Cinemas', 'The Back Lot']],
  theatre: [[5.8304, -55.16, 'Theater Thalia', 'Thalia']],
  stadium: [
    [5.8374, -55.1607, 'André Kamperveen Stadion', 'AK Stadion', 'AKS', 'Suriname Stadion', 'National Stadium'],
    [5.8112, -55.2079, 'Dr. Ir. F. Essed Stadion', 'Franklin Essed Stadion', 'Flora Stadion'],
    [5.811, -55.2085, 'Anthony Nesty Sporthal', 'NIS', 'Nationaal Indoor Stadion', 'National Indoor Stadium'],
  ],
  university: [
    [5.8141, -55.2164, 'Anton de Kom Universiteit', 'AdeK', 'AdeKUS', 'UvS', 'Universiteit van Suriname', 'University of Suriname'],
  ],
  school: [
    [5.8369, -55.1842, 'Medisch Wetenschappelijk Instituut', 'MWI', 'Medische Faculteit', 'Medical Faculty', 'Faculty of Medicine Science'],
    [5.8099, -55.2139, 'NATIN', 'Natuurtechnisch Instituut'],
    [5.8153, -55.181, 'Mr. Dr. J.C. de Miranda Lyceum', 'Lyceum 1', 'Lyco 1'],
  ],
  government: [
    [5.8253, -55.1507, 'De Nationale Assemblée', 'DNA', 'National Assembly', 'Parlement', 'Parliament'],
    [5.8114, -55.2106, 'Centraal Bureau voor Burgerzaken', 'CBB', 'Civil Registry'],
    [5.8267, -55.178, 'Memre Boekoe Kazerne', 'Memre Buku Barracks', 'MBK'],
  ],
  embassy: [
    [5.8295, -55.1519, 'Nederlandse Ambassade', 'Dutch Embassy', 'Embassy of the Netherlands', 'Ambassade van Nederland'],
    [5.8643, -55.1271, 'Ambassade van de Verenigde Staten', 'Amerikaanse Ambassade', 'US Embassy', 'USA Embassy', 'American Embassy', 'United States Embassy'],
    [5.8307, -55.1614, 'Ambassade van Frankrijk', 'Franse Ambassade', 'French Embassy', 'Embassy of France'],
    [5.8123, -55.1792, 'Ambassade van Brazilië', 'Braziliaanse Ambassade', 'Brazilian Embassy'],
    [5.8394, -55.121, 'Ambassade Volksrepubliek China', 'Chinese Ambassade', 'Chinese Embassy'],
  ],
  bank: [
    [5.8254, -55.1531, 'Centrale Bank van Suriname', 'CBvS', 'Central Bank'],
    [5.8289, -55.1542, 'De Surinaamsche Bank', 'DSB Hoofdkantoor'],
    [5.8237, -55.1611, 'Hakrinbank', 'Hakrinbank Hoofdkantoor'],
  ],
  airport: [[5.8113, -55.1919, 'Zorg en Hoop Airport', 'Vliegveld Zorg en Hoop', 'ORG']],
  bus: [[5.825, -55.1568, 'Busstation Heiligenweg', 'NVB', 'Central Bus Station']],
  ferry: [
    [5.8698, -55.0985, 'Veersteiger Leonsberg', 'Leonsberg Ferry'],
    [5.8243, -55.1562, 'Platte Brug', 'Plata Broki'],
  ],
};

/** Paramaribo's best-known destinations. Search ranks them high and knows their other names. */
export const LANDMARKS = Object.entries(ROWS).flatMap(([category, rows]) =>
  rows.map(([lat, lng, name, ...aliases]) => ({ lat, lng, name, aliases, category })),
);
