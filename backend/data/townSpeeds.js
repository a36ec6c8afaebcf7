// Km/h in ordinary daytime traffic, before the time lost at turns and junctions. The order is
// Valhalla's: motorway, trunk, primary, secondary, tertiary, unclassified, residential, service.
const BY_ROAD_CLASS = {
  urban: [50, 32, 28, 27, 26, 22, 20, 12],
  suburban: [60, 38, 33, 31, 29, 24, 22, 14],
  rural: [70, 55, 42, 36, 32, 26, 23, 15],
};

const WALKING_PACE = 8;

const tableOf = (way) => ({
  way,
  link_exiting: way.slice(0, 5),
  link_turning: Array(5).fill(20),
  roundabout: Array(8).fill(16),
  driveway: WALKING_PACE,
  alley: WALKING_PACE,
  parking_aisle: WALKING_PACE,
  'drive-through': WALKING_PACE,
});

/** Valhalla's `default_speeds_config`. It picks a table by how dense the roads around are. */
export const TOWN_SPEEDS = [
  Object.fromEntries(
    Object.entries(BY_ROAD_CLASS).map(([density, way]) => [density, tableOf(way)]),
  ),
];
