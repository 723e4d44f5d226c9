export const GENRE_GROUPS = [
  'music',
  'stage',
  'food',
  'travel',
  'outdoors',
  'sports',
  'culture',
  'social',
] as const;

export type GenreGroup = (typeof GENRE_GROUPS)[number];

function defineGenre<Name extends string, IconKey extends string>(
  serialNumber: number,
  group: GenreGroup,
  name: Name,
  iconKey: IconKey,
) {
  const id = `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
  return { id, group, name, iconKey, builtIn: true };
}

/**
 * In display order. Backups refer to the ids, so a serial number never changes, and a new genre
 * needs a migration that inserts it. `name` is also the key of the genre's translation.
 */
export const BUILT_IN_GENRES = [
  defineGenre(1, 'music', 'Concert', 'music'),
  defineGenre(2, 'music', 'Gig', 'guitar-electric'),
  defineGenre(3, 'music', 'Jazz', 'saxophone'),
  defineGenre(4, 'music', 'Classical', 'violin'),
  defineGenre(5, 'music', 'Karaoke', 'microphone-variant'),
  defineGenre(6, 'music', 'Club', 'album'),
  defineGenre(7, 'music', 'Idol', 'star-outline'),
  defineGenre(8, 'music', 'Fan meet', 'account-heart-outline'),
  defineGenre(9, 'stage', 'Festival', 'firework'),
  defineGenre(10, 'stage', 'Theatre', 'drama-masks'),
  defineGenre(11, 'stage', 'Cinema', 'movie-open-outline'),
  defineGenre(12, 'stage', 'Comedy', 'emoticon-lol-outline'),
  defineGenre(13, 'stage', 'Musical', 'theater'),
  defineGenre(14, 'stage', 'Dance', 'shoe-ballet'),
  defineGenre(15, 'stage', 'Fireworks', 'flare'),
  defineGenre(16, 'stage', 'Lights', 'string-lights'),
  defineGenre(17, 'food', 'Café', 'coffee-outline'),
  defineGenre(18, 'food', 'Dinner', 'silverware-fork-knife'),
  defineGenre(19, 'food', 'Ramen', 'noodles'),
  defineGenre(20, 'food', 'Bar', 'glass-cocktail'),
  defineGenre(21, 'food', 'Sweets', 'cupcake'),
  defineGenre(22, 'food', 'Barbecue', 'grill-outline'),
  defineGenre(23, 'food', 'Wine', 'glass-wine'),
  defineGenre(24, 'food', 'Market', 'storefront-outline'),
  defineGenre(25, 'travel', 'Trip', 'airplane'),
  defineGenre(26, 'travel', 'Road trip', 'car-outline'),
  defineGenre(27, 'travel', 'Railway', 'train'),
  defineGenre(28, 'travel', 'Cruise', 'ferry'),
  defineGenre(29, 'travel', 'Hotel', 'bed-outline'),
  defineGenre(30, 'travel', 'Hot spring', 'hot-tub'),
  defineGenre(31, 'travel', 'Temple', 'temple-buddhist-outline'),
  defineGenre(32, 'travel', 'Theme park', 'ferris-wheel'),
  defineGenre(33, 'outdoors', 'Hiking', 'hiking'),
  defineGenre(34, 'outdoors', 'Camping', 'tent'),
  defineGenre(35, 'outdoors', 'Beach', 'beach'),
  defineGenre(36, 'outdoors', 'Flowers', 'flower-outline'),
  defineGenre(37, 'outdoors', 'Foliage', 'leaf-maple'),
  defineGenre(38, 'outdoors', 'Picnic', 'basket-outline'),
  defineGenre(39, 'outdoors', 'Zoo', 'paw'),
  defineGenre(40, 'outdoors', 'Aquarium', 'fish'),
  defineGenre(41, 'sports', 'Football', 'soccer'),
  defineGenre(42, 'sports', 'Baseball', 'baseball'),
  defineGenre(43, 'sports', 'Basketball', 'basketball'),
  defineGenre(44, 'sports', 'Tennis', 'tennis'),
  defineGenre(45, 'sports', 'Running', 'run'),
  defineGenre(46, 'sports', 'Cycling', 'bike'),
  defineGenre(47, 'sports', 'Snow', 'snowflake'),
  defineGenre(48, 'sports', 'Racing', 'flag-checkered'),
  defineGenre(49, 'culture', 'Art', 'palette-outline'),
  defineGenre(50, 'culture', 'Museum', 'bank-outline'),
  defineGenre(51, 'culture', 'Books', 'book-open-page-variant-outline'),
  defineGenre(52, 'culture', 'Photo walk', 'camera-outline'),
  defineGenre(53, 'culture', 'Games', 'gamepad-variant-outline'),
  defineGenre(54, 'culture', 'Convention', 'badge-account-outline'),
  defineGenre(55, 'culture', 'Lecture', 'school-outline'),
  defineGenre(56, 'culture', 'Workshop', 'content-cut'),
  defineGenre(57, 'social', 'Birthday', 'cake-variant-outline'),
  defineGenre(58, 'social', 'Wedding', 'ring'),
  defineGenre(59, 'social', 'Party', 'party-popper'),
  defineGenre(60, 'social', 'Meet-up', 'account-group-outline'),
  defineGenre(61, 'social', 'Date night', 'heart-outline'),
  defineGenre(62, 'social', 'Family', 'home-heart'),
  defineGenre(63, 'social', 'Shopping', 'shopping-outline'),
  defineGenre(64, 'social', 'Holiday', 'gift-outline'),
];

export type BuiltInGenre = (typeof BUILT_IN_GENRES)[number];
