const HIGHWAYS = {
  major: ['motorway', 'trunk', 'primary'],
  secondary: ['secondary'],
  tertiary: ['tertiary'],
  street: ['residential', 'unclassified', 'living_street', 'road'],
  service: ['service'],
  path: ['track', 'path', 'footway', 'cycleway', 'pedestrian', 'steps'],
};

const CLASS_BY_HIGHWAY = new Map(
  Object.entries(HIGHWAYS).flatMap(([name, highways]) => highways.map((tag) => [tag, name])),
);

/** The class of an OpenStreetMap feature that is a road or path, else undefined. */
export const roadClassOf = ({ geometry, properties: tags }) =>
  geometry.type === 'LineString'
    ? CLASS_BY_HIGHWAY.get(tags.highway?.replace('_link', ''))
    : undefined;
