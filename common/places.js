/** A place on one line. Its `detail` is what tells two branches of one name apart. */
export const placeLine = ({ label, detail }) => [label, detail].filter(Boolean).join(', ');

export const isSameSpot = (one, other) => one.lat === other.lat && one.lng === other.lng;
