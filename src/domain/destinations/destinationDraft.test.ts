import { buildDestination } from '../../../test/builders/events';
import {
  applyCandidate,
  applySuggestion,
  clearLocation,
  confirmLocation,
  copyNameToQuery,
  createDestinationDraft,
  destinationDraftSchema,
} from './destinationDraft';

const EMPTY_DRAFT = createDestinationDraft();
const PARK_DRAFT = createDestinationDraft(buildDestination());
const UNLOCATED_HALL = { name: 'Hall', query: 'Hall', address: null, lat: null, lng: null };
const STATION = { address: 'Tokyo Station, Chiyoda, Tokyo', lat: 35.6812, lng: 139.7671 };

describe('destinationDraftSchema', () => {
  test('accepts a name alone', () => {
    const fields = destinationDraftSchema.parse({ ...EMPTY_DRAFT, name: ' Home ' });

    expect(fields).toEqual({ name: 'Home', query: '', address: null, lat: null, lng: null });
  });

  test('uses the query as a missing name', () => {
    expect(destinationDraftSchema.parse({ ...EMPTY_DRAFT, query: 'Ueno' }).name).toBe('Ueno');
  });

  test('prefers the place name of the address to the query as a missing name', () => {
    const draft = { ...PARK_DRAFT, ...STATION, name: '' };

    expect(destinationDraftSchema.parse(draft).name).toBe('Tokyo Station');
  });

  test('requires a name when everything is blank', () => {
    const { error } = destinationDraftSchema.safeParse(EMPTY_DRAFT);

    expect(error?.issues).toMatchObject([{ path: ['name'], message: 'nameRequired' }]);
  });

  test('reports an overlong query on the query alone', () => {
    const { error } = destinationDraftSchema.safeParse({ ...EMPTY_DRAFT, query: '🎆'.repeat(201) });

    expect(error?.issues).toMatchObject([{ path: ['query'], message: 'queryTooLong' }]);
  });

  test('drops a location that was chosen for another query', () => {
    const fields = destinationDraftSchema.parse({ ...PARK_DRAFT, query: 'Ueno' });

    expect(fields).toMatchObject({ address: null, lat: null, lng: null });
  });

  test('replaces the automatic name of a dropped location with the query', () => {
    expect(destinationDraftSchema.parse({ ...PARK_DRAFT, query: 'Ueno' }).name).toBe('Ueno');
  });

  test('keeps the name when an address is typed for a destination without a location', () => {
    const draft = createDestinationDraft(UNLOCATED_HALL);

    expect(destinationDraftSchema.parse({ ...draft, query: '1 Main Street' }).name).toBe('Hall');
  });

  test('drops a query that was copied from the name and found no location', () => {
    const draft = copyNameToQuery({ ...EMPTY_DRAFT, name: 'Uneo' });

    expect(destinationDraftSchema.parse({ ...draft, name: 'Ueno' }).query).toBe('');
  });

  test('keeps the location when the query differs only in case and outer spaces', () => {
    expect(destinationDraftSchema.parse({ ...PARK_DRAFT, query: 'yoyogi park ' }).lat).toBe(
      35.6715,
    );
  });

  test('keeps a location that was confirmed for the new query', () => {
    const draft = confirmLocation({ ...PARK_DRAFT, query: 'Ueno' });

    expect(destinationDraftSchema.parse(draft).lat).toBe(35.6715);
  });
});

describe('applyCandidate', () => {
  test('fills a blank name', () => {
    expect(applyCandidate(EMPTY_DRAFT, STATION).name).toBe('Tokyo Station');
  });

  test('replaces a name that repeated the previous address', () => {
    expect(applyCandidate(PARK_DRAFT, STATION).name).toBe('Tokyo Station');
  });

  test('replaces the name of an address that was cleared', () => {
    expect(applyCandidate(clearLocation(PARK_DRAFT), STATION).name).toBe('Tokyo Station');
  });

  test('replaces the name of an address that was cleared before an earlier save', () => {
    const savedFields = destinationDraftSchema.parse(clearLocation(PARK_DRAFT));

    expect(applyCandidate(createDestinationDraft(savedFields), STATION).name).toBe('Tokyo Station');
  });

  test('keeps a name that the user wrote', () => {
    expect(applyCandidate({ ...PARK_DRAFT, name: 'Picnic' }, STATION).name).toBe('Picnic');
  });
});

test('clearLocation keeps a name that the user wrote', () => {
  expect(clearLocation({ ...PARK_DRAFT, name: 'Picnic' }).name).toBe('Picnic');
});

describe('copyNameToQuery', () => {
  test('replaces an earlier copy with the corrected name', () => {
    const draft = copyNameToQuery({ ...EMPTY_DRAFT, name: 'Uneo' });

    expect(copyNameToQuery({ ...draft, name: 'Ueno' }).query).toBe('Ueno');
  });

  test('keeps a query that the user wrote', () => {
    expect(copyNameToQuery({ ...EMPTY_DRAFT, name: 'Picnic', query: 'Ueno' }).query).toBe('Ueno');
  });
});

describe('applySuggestion', () => {
  test('completes a partly typed name', () => {
    const draft = applySuggestion({ ...EMPTY_DRAFT, name: 'Yoy' }, buildDestination(), 'name');

    expect(draft).toEqual(PARK_DRAFT);
  });

  test('keeps the name when it completes the query', () => {
    const typedDraft = { ...EMPTY_DRAFT, name: 'Picnic', query: 'Yoy' };

    const draft = applySuggestion(typedDraft, buildDestination(), 'query');

    expect(draft).toEqual({ ...PARK_DRAFT, name: 'Picnic' });
  });
});
