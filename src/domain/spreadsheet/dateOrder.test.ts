import { listRegionalDateOrders, resolveDateOrder } from './dateOrder';

test.each([
  [['03/04/2025', '13/04/2025'], 'monthFirst', 'dayFirst'],
  [['03/04/2025', '04/13/2025'], 'dayFirst', 'monthFirst'],
])(
  'takes the order of %j from its unambiguous cell',
  async (cells, preferredOrder, expectedOrder) => {
    expect(await resolveDateOrder(cells, [preferredOrder])).toEqual({ dateOrder: expectedOrder });
  },
);

test('finds no ambiguity where every order gives the same dates', async () => {
  const cells = ['04/04/2025', '2025/4/3', '3 Apr 2025', 'Total'];

  expect((await resolveDateOrder(cells, ['dayFirst'])).dateAmbiguity).toBeUndefined();
});

test('offers both dates of an ambiguous cell, and starts with the preferred order', async () => {
  expect(await resolveDateOrder(['04/04/2025', '03/04/2025'], ['yearFirst', 'monthFirst'])).toEqual(
    {
      dateOrder: 'monthFirst',
      dateAmbiguity: {
        sample: '03/04/2025',
        options: [
          { order: 'dayFirst', date: '2025-04-03' },
          { order: 'monthFirst', date: '2025-03-04' },
        ],
      },
    },
  );
});

test('asks whether a two-digit year is first or last', async () => {
  expect((await resolveDateOrder(['25/04/13'], ['dayFirst'])).dateAmbiguity.options).toEqual([
    { order: 'dayFirst', date: '2013-04-25' },
    { order: 'yearFirst', date: '2025-04-13' },
  ]);
});

test.each([
  ['en-GB', 'dayFirst'],
  ['en-US', 'monthFirst'],
  ['ja-JP', 'yearFirst'],
])('prefers in %s the order %s', (languageTag, expectedOrder) => {
  expect(listRegionalDateOrders(languageTag)[0]).toBe(expectedOrder);
});
