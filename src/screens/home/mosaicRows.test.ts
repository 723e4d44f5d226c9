import { buildMosaicRows, layOutMosaicRow } from './mosaicRows';

function listRowIds(ids, monthStartIds) {
  const eventRows = ids.map(id => ({
    event: { id },
    monthHeader: monthStartIds.includes(id) ? {} : null,
  }));
  return buildMosaicRows(eventRows).map(row => row.events.map(event => event.id));
}

test('a row holds three consecutive events', () => {
  expect(listRowIds(['a', 'b', 'c', 'd'], ['a'])).toEqual([['a', 'b', 'c'], ['d']]);
});

test('a month starts a new row', () => {
  expect(listRowIds(['a', 'b', 'c'], ['a', 'b'])).toEqual([['a'], ['b', 'c']]);
});

test.each([
  ['small small small', ['114x114 at 0,0', '114x114 at 120,0', '114x114 at 240,0']],
  ['small small', ['174x114 at 0,0', '174x114 at 180,0']],
  ['large small small', ['234x234 at 0,0', '114x114 at 240,0', '114x114 at 240,120']],
  ['small large small', ['114x114 at 0,0', '234x234 at 120,0', '114x114 at 0,120']],
  ['large small', ['234x234 at 0,0', '114x234 at 240,0']],
  ['large', ['354x234 at 0,0']],
])('lays out the tiles "%s" in 354 pt', (tileSizes, expectedFrames) => {
  const events = tileSizes.split(' ').map(size => ({ tile: { isLarge: size === 'large' } }));

  const { tiles } = layOutMosaicRow(events, 354);

  expect(
    tiles.map(({ frame }) => `${frame.width}x${frame.height} at ${frame.left},${frame.top}`),
  ).toEqual(expectedFrames);
});
