import { featureOf } from '../../backend/maps/shapes.js';
import { ROADS } from './sketchRoads.js';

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
    { natural: 'wetland' },
    '420,900 300,880 232,872 186,874 152,882 122,882 116,900 200,920 420,970',
  ],
  [{ natural: 'wood' }, '146,784 134,794 120,796 106,784 84,770 84,735 116,752'],
  [
    { landuse: 'residential' },
    '232,852 232,800 226,778 190,772 160,770 160,800 160,820 130,830 100,860 102,873 128,872 152,868 186,862',
  ],
  [{ landuse: 'residential' }, '157,815 132,815 122,803 130,796 150,796'],
  [{ landuse: 'industrial' }, '166,815 168,814 172,806 174,799 163,796 165,805'],
  [{ aeroway: 'aerodrome' }, '187.2,811.6 195,813.2 195.4,810.6 187.6,809'],
  [{ leisure: 'park' }, '151.2,827.4 149.8,826.7 148.5,827.9 149.9,829.6'],
  [{ leisure: 'park' }, '152,826.1 151.2,825.5 150.7,826 151.5,826.6'],
  [{ leisure: 'park' }, '163,837 159,836 155.5,846 158,850.5 163,849'],
  [{ leisure: 'park' }, '209.2,811.6 206.6,812.4 206.2,810 208.8,809.6'],
  [{ leisure: 'park' }, '122,869.5 119.5,868 117.8,870.4 120.4,872'],
  [{ amenity: 'university' }, '219,816.5 214,816 215.5,811 221,810.6'],
  [{ amenity: 'hospital' }, '184.8,838.4 181.6,837.8 182.4,835 184.8,835'],
];

const RUNWAY = '188,810.4 194.6,811.8';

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

const area = (tags, ring) => featureOf('Polygon', [[...ring, ring[0]]], tags);
const line = (tags, text) => featureOf('LineString', lineOf(text), tags);

/** The sketch, tagged as OpenStreetMap would, so that it passes through the real map's code. */
export const SKETCH = [
  featureOf('Point', lineOf('170,838')[0], { place: 'city', name: 'Paramaribo' }),
  ...GROUNDS.map(([tags, text]) => area(tags, lineOf(text))),
  ...WATER.map((text) => area({ natural: 'water' }, rounded(rounded(lineOf(text))))),
  ...WATERWAYS.map(([waterway, name, text]) => line({ waterway, name }, text)),
  line({ aeroway: 'runway' }, RUNWAY),
  ...Object.entries(ROADS).flatMap(([highway, roads]) =>
    Object.entries(roads).map(([name, text]) => line({ highway, name }, text)),
  ),
];
