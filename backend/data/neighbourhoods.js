// Rows are [lat, lng, name, ...other names].
// prettier-ignore
const ROWS = [
  [5.827, -55.158, 'Centrum', 'Binnenstad', 'De Stad', 'Downtown', 'City Centre', 'Inner City', 'Old Town', 'Historic Centre', 'Paramaribo Centrum', 'Foto'],
  [5.8325, -55.1465, 'Combé'],
  [5.835, -55.138, 'Rainville'],
  [5.846, -55.127, 'Blauwgrond'],
  [5.854, -55.124, 'Geyersvlijt'],
  [5.868, -55.126, 'Morgenstond'],
  [5.86, -55.109, 'Clevia'],
  [5.868, -55.102, 'Leonsberg'],
  [5.846, -55.15, 'Tourtonne'],
  [5.843, -55.179, 'Munder', 'Munderbuiten'],
  [5.839, -55.211, 'Welgelegen'],
  [5.826, -55.198, 'Uitvlugt'],
  [5.823, -55.216, 'Tammenga'],
  [5.813, -55.2, 'Flora'],
  [5.817, -55.186, 'Zorg en Hoop'],
  [5.822, -55.17, 'Frimangron'],
  [5.811, -55.175, 'Abrabroki'],
  [5.803, -55.175, 'Beekhuizen'],
  [5.79, -55.19, 'Latour'],
  [5.783, -55.17, 'Livorno'],
  [5.782, -55.207, 'Pontbuiten'],
];

/** OpenStreetMap names few of Paramaribo's neighbourhoods. These are their rough centres. */
export const NEIGHBOURHOODS = ROWS.map(([lat, lng, name, ...aliases]) => ({
  lat,
  lng,
  name,
  aliases,
  category: 'neighbourhood',
}));
