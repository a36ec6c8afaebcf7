const ICONS = {
  street: 'signpost',
  address: 'house',
  neighbourhood: 'holiday-village',
  hospital: 'local-hospital',
  pharmacy: 'local-pharmacy',
  hotel: 'hotel',
  restaurant: 'restaurant',
  bar: 'local-bar',
  shop: 'storefront',
  supermarket: 'local-grocery-store',
  mall: 'local-mall',
  market: 'shopping-basket',
  bank: 'local-atm',
  fuel: 'local-gas-station',
  school: 'school',
  // One sign for church, mosque, mandir and synagogue alike.
  worship: 'volunteer-activism',
  government: 'account-balance',
  sight: 'photo-camera',
  park: 'park',
  sport: 'sports-soccer',
  airport: 'flight',
  transport: 'directions-bus',
  home: 'home',
  work: 'work',
  other: 'star',
};

/** The icon for a search result's kind, or a saved place's. */
export const placeIcon = (kind) => ICONS[kind] ?? 'place';
