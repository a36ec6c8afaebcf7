// In the forest south of Paramaribo, out of reach of the landmarks in backend/data.
const ORIGIN = { lat: 5.1, lng: -55.4 };
const METRES_PER_DEGREE = { north: 111_195, east: 110_755 };

/** The point that lies so many metres east and north of the town's origin. */
export const at = (east, north) => ({
  lat: ORIGIN.lat + north / METRES_PER_DEGREE.north,
  lng: ORIGIN.lng + east / METRES_PER_DEGREE.east,
});

/** The reverse of `at`, to the nearest 10 m, as "east,north". */
export const gridOf = ({ lat, lng }) =>
  [(lng - ORIGIN.lng) * METRES_PER_DEGREE.east, (lat - ORIGIN.lat) * METRES_PER_DEGREE.north]
    .map((metres) => Math.round(metres / 10) * 10)
    .join();

export function areaOver(west, south, east, north) {
  const corners = [
    at(west, south),
    at(east, south),
    at(east, north),
    at(west, north),
    at(west, south),
  ];
  return { polygon: { type: 'Polygon', coordinates: [corners.map(({ lat, lng }) => [lng, lat])] } };
}

/** Collects OpenStreetMap elements. Points are "east,north", and ways that share one are joined. */
export function createPlan() {
  const nodesByPoint = new Map();
  const [ways, relations] = [[], []];

  function node(point, tags) {
    if (!nodesByPoint.has(point)) {
      const position = at(...point.split(',').map(Number));
      nodesByPoint.set(point, { type: 'node', id: nodesByPoint.size + 1, ...position, tags: {} });
    }
    Object.assign(nodesByPoint.get(point).tags, tags);
    return nodesByPoint.get(point);
  }

  function way(points, tags = {}) {
    const refs = points.split(' ').map((point) => node(point).id);
    ways.push({ type: 'way', id: ways.length + 1, refs, tags });
    return ways.at(-1);
  }

  function relation(tags, ...roles) {
    const members = roles.map(([role, { type, id }]) => ({ role, type, ref: id }));
    relations.push({ id: relations.length + 1, members, tags });
  }

  return {
    node,
    way,
    relation,
    elements: () => ({ nodes: [...nodesByPoint.values()], ways, relations }),
  };
}
