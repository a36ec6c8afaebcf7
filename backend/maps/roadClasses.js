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

export const classOfHighway = (highway) => CLASS_BY_HIGHWAY.get(highway?.replace('_link', ''));

/** The class of a feature that is a road or path, else undefined. */
export const roadClassOf = ({ geometry, properties }) =>
  geometry.type === 'LineString' ? classOfHighway(properties.highway) : undefined;
