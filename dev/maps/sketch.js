import { featureOf } from '../../backend/maps/shapes.js';

// A freehand Paramaribo. A point "157,826" lies at 55.157° west, 5.826° north.

const WATER = [
  // The Suriname River: down the west bank to the sea, and back up the east bank.
  `100,700 122,738 146,764 158,780 162,794 166,803 166.4,813 164,819.5 159,822.4 153,824.2 148.5,824.6
   145,827 135,831 123,835.5 112,844 103,856 98,867 101,875 116,887 138,904 158,908 182,898 216,899
   262,917 340,940 420,955 420,955 420,1100 420,1100 -60,1100 -60,1100 -60,985 -60,985 80,975 150,950
   106,908 80,903 40,893 -60,880 -60,880 -60,870 -60,870 40,883 78,892 95,888 93,877 88,866 89,848
   97,830 110,819 128,815.5 146,817 157,817 159.5,811 156,801 146,787 128,768 112,745 88,700 88,700`,
];

const WATERWAYS = [
  [
    'river',
    'Surinamerivier',
    '117,741 137,766 153,785 161,803 162,815 155,820.5 136,822.5 116,828 101,843 94,866',
  ],
  ['canal', 'Saramaccakanaal', '162,796 184,801 200,802 211,805 224,803 245,807 300,814'],
];

const GROUNDS = [
  [
    { landuse: 'residential' },
    '232,852 232,800 226,778 190,772 160,770 160,800 160,820 130,830 100,860 102,873 128,872 152,868 186,862',
  ],
  [{ landuse: 'residential' }, '157,815 132,815 122,803 130,796 150,796'],
  [{ landuse: 'industrial' }, '166,815 168,814 172,806 174,799 163,796 165,805'],
  [
    { aeroway: 'aerodrome' },
    '190,814.6 193,814.6 193,814.6 192.6,806.5 192.6,806.5 189.6,806.5 189.6,806.5 190,814.6',
  ],
  [{ leisure: 'park' }, '151.2,827.4 149.8,826.7 148.5,827.9 149.9,829.6'],
  [{ leisure: 'park' }, '152,826.1 151.2,825.5 150.7,826 151.5,826.6'],
  [{ leisure: 'park' }, '163,837 159,836 155.5,846 158,850.5 163,849'],
  [{ leisure: 'park' }, '209.2,811.6 206.6,812.4 206.2,810 208.8,809.6'],
  [{ leisure: 'park' }, '122,869.5 119.5,868 117.8,870.4 120.4,872'],
  [{ amenity: 'university' }, '219,816.5 214,816 215.5,811 221,810.6'],
  [{ amenity: 'hospital' }, '184.8,838.4 181.6,837.8 182.4,835 184.8,835'],
];

const RUNWAY = '191.5,814 191.1,807';

const ROADS = {
  primary: {
    'Henck Arronstraat': '150.5,826.2 154,828.4 159,831 166,834',
    Kwattaweg: '166,834 171,836 182,839.4 191,841.4 215,843.4 227,846 300,853',
    Keizerstraat: '155,824.8 157.6,827.3 161,829 167,832 172,834.6',
    Zwartenhovenbrugstraat: '159,831 161,829 164,823.4 166,819.4 168,816',
    "Van 't Hogerhuysstraat": '168,816 170,812 173,806.4 176,798',
    'Martin Luther Kingweg': '176,798 179,787 179,777 171,764 161,749 146,742',
    'Indira Gandhiweg': '185,800 189,792 197,776 211,750 216,720',
    Latourweg: '179,787 189,792',
    'Jules Wijdenboschbrug': '173,806.4 165,805.4 157,807',
    'Oost-Westverbinding':
      '157,807 154,809 153,814.6 136,813.6 128,809 122,801 109,790 84,776 20,784',
  },
  secondary: {
    Waterkant: '150.5,826.2 152,825.2 155,824.8 160,823.4',
    Saramaccastraat: '160,823.4 165.2,821',
    'Kleine Waterstraat': '150.5,826.2 148.4,827.4 146,829.2',
    'Cornelis Jongbawstraat': '146,829.2 139,832',
    'Anton Dragtenweg': '139,832 125,837 113,846 104.4,857 100,869.6',
    'Johan Adolf Pengelstraat': '166,834 167,832 172.4,823 178,814',
    'Fred Derbystraat': '163,832.7 168,824 174,813',
    'Willem Campagnestraat': '170,812 174,813 178,814',
    'Mr. Jagernath Lachmonstraat': '178,814 188,815 199,816 206,813.4 216,809',
    'Commissaris Weythingweg': '216,809 230,809.6 300,817',
    'Van Idsingastraat': '171,836 172,834.6 177,824.6',
  },
  tertiary: {
    'Dr. Sophie Redmondstraat': '160,823.4 163,825.2 171,830 182,835',
    Gemenelandsweg: '166,819.4 172.4,823 177,824.6 185,827.4',
    'Verlengde Gemenelandsweg': '185,827.4 193,828 200,826.4',
    Kasabaholoweg: '200,826.4 208,823.4 224,822.6',
    Gravenberchstraat: '175.8,827 185,831',
    'Johannes Mungrastraat': '185,831 202,832.2',
    Hendrikstraat: '202,832.2 233,835',
    'Derde Rijweg': '233,835 231.6,846.4',
    'Tweede Rijweg': '201,842.2 202,832.2',
    'Lalla Rookhweg': '202,832.2 202.4,825.5 204.4,820 206,813.4',
    Franchepanestraat: '188,815 197,820 206.4,824',
    Leysweg: '208,823.4 212,816 216,809',
    Kernkampweg: '185,827.4 185,840.1',
    Zonnebloemstraat: '185,827.4 186,821 188,815',
    Coesewijnestraat: '186,814.8 188,802 192,790',
    Duisburglaan: '187.7,804 205,806 206,813.4',
    Hernhutterstraat: '176,813.5 181,806 185,800',
    Slangenhoutstraat: '174.4,802.6 181,806',
    'Nieuw Weergevondenweg': '189,792 192,790 220,792 230,795',
    Magentakanaalweg: '230,809.6 230,790 245,758',
    'Sir Winston Churchillweg': '176,798 172,796 165,789 168,776 153,765',
    'Henri Fernandesweg': '227,846 226,898',
    Munderweg: '182,839.4 181,847 180,858',
    Ringweg: '180,858 170,856.8 160,856 150,853',
    Tourtonnelaan: '156,829.4 153,837 148,845.8 145.6,850.5',
    Anamoestraat: '145.6,850.5 137,864',
    'Grote Combéweg': '152,827.1 147,835',
    'Jacques Gompertsstraat': '147,835 141,847.8',
    Wilhelminastraat: '146,829.2 142,837 137,845.4',
    Copernicusstraat: '125,837 137,845.4 150,853',
    Plutostraat: '131,834.9 139.4,841.4 152,848 150,853',
    Kristalstraat: '137,845.4 132.6,852 126,864',
    Bonistraat: '113,846 122,852 130.4,856',
    Powisistraat: '108,852.4 126,864',
  },
  residential: {
    Domineestraat: '156.6,826.3 162.4,826.4',
    Jodenbreestraat: '158.4,823.9 159.2,828.1',
    Watermolenstraat: '154,828.4 156,824.5',
    Mahonylaan: '144,833.1 147,835 153,837',
    'Letitia Vriesdelaan': '163,832.7 160,838 158.8,847',
    Hoogestraat: '153,837 160,838 168.4,835',
    Molenpad: '168,816 174.3,820',
    'Nieuwe Charlesburgweg': '168.4,835 168,847 170,856.8',
    Cleviaweg: '102.6,862 119,870',
  },
};

const lineOf = (text) =>
  text.split(/\s+/).map((point) => {
    const [west, north] = point.split(',').map(Number);
    return [-55 - west / 1000, 5 + north / 1000];
  });

/** Cuts every corner, which turns a few points into a natural shore. A doubled point stays sharp. */
const rounded = (ring) =>
  ring.flatMap(([x, y], at) => {
    const [nextX, nextY] = ring[(at + 1) % ring.length];
    return [0.2, 0.8].map((share) => [x + (nextX - x) * share, y + (nextY - y) * share]);
  });

function area(tags, text) {
  const ring = rounded(rounded(lineOf(text)));
  return featureOf('Polygon', [[...ring, ring[0]]], tags);
}

const line = (tags, text) => featureOf('LineString', lineOf(text), tags);

/** The sketch, tagged as OpenStreetMap would, so that it passes through the real map's code. */
export const SKETCH = [
  featureOf('Point', lineOf('170,838')[0], { place: 'city', name: 'Paramaribo' }),
  ...GROUNDS.map(([tags, text]) => area(tags, text)),
  ...WATER.map((text) => area({ natural: 'water' }, text)),
  ...WATERWAYS.map(([waterway, name, text]) => line({ waterway, name }, text)),
  line({ aeroway: 'runway' }, RUNWAY),
  ...Object.entries(ROADS).flatMap(([highway, roads]) =>
    Object.entries(roads).map(([name, text]) => line({ highway, name }, text)),
  ),
];
