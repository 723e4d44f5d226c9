import { BUILT_IN_GENRES } from './builtInGenres';
import { buildGenreSections } from './genreSections';

const POTTERY = { id: 'pottery', name: 'Pottery', iconKey: 'music', builtIn: false };
const GENRES = [...BUILT_IN_GENRES.toReversed(), POTTERY];

function buildSections(searchText) {
  return buildGenreSections(GENRES, searchText, ({ name }) => (name === 'Jazz' ? 'ジャズ' : name));
}

function listNames(searchText) {
  return buildSections(searchText).flatMap(section => section.data.map(genre => genre.name));
}

test('lists user genres first, then the built-in genres in display order', () => {
  expect(listNames('').slice(0, 4)).toEqual(['Pottery', 'Concert', 'Gig', 'Jazz']);
});

test('omits the sections without a match', () => {
  expect(buildSections('ball').map(section => section.key)).toEqual(['sports']);
});

test('ignores width, letter case, accents and surrounding spaces', () => {
  expect(listNames(' ＣＡＦＥ ')).toEqual(['Café']);
});

test('matches the displayed name', () => {
  expect(listNames('ｼﾞｬｽﾞ')).toEqual(['Jazz']);
});

test('matches the English name of a translated genre', () => {
  expect(listNames('jazz')).toEqual(['Jazz']);
});
