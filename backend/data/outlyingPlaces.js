// Rows are [lat, lng, name, ...other names], under a category of placeCategories.js.
// prettier-ignore
const ROWS = {
  airport: [
    [5.4568, -55.1988, 'Johan Adolf Pengel International Airport', 'JAP Airport', 'JAPIA', 'PBM', 'Zanderij Airport', 'Luchthaven Zanderij', 'J.A. Pengel Luchthaven', 'Jopie Pengel Airport', 'Internationale Luchthaven'],
  ],
  neighbourhood: [
    [5.4564, -55.2073, 'Zanderij'],
    [5.6934, -55.2141, 'Lelydorp'],
    [5.808, -55.143, 'Meerzorg'],
    [5.884, -55.089, 'Nieuw Amsterdam'],
    [5.703, -55.081, 'Domburg'],
    [5.61, -55.091, 'Paranam'],
    [5.797, -55.473, 'Groningen'],
    [5.615, -54.402, 'Moengo'],
    [5.498, -54.056, 'Albina'],
    [5.945, -56.99, 'Nieuw Nickerie'],
  ],
};

/** What riders ask for beyond the city. Search knows them on any map, to say that they are not served. */
export const OUTLYING_PLACES = Object.entries(ROWS).flatMap(([category, rows]) =>
  rows.map(([lat, lng, name, ...aliases]) => ({ lat, lng, name, aliases, category, detail: null })),
);
