import { buildDestination } from '../../../test/builders/events';
import {
  applyCandidate,
  applySuggestion,
  confirmLocation,
  createDestinationDraft,
  destinationDraftSchema,
} from './destinationDraft';

const EMPTY_DRAFT = createDestinationDraft();
const PARK_DRAFT = createDestinationDraft(buildDestination());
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

  test('keeps a name that the user wrote', () => {
    expect(applyCandidate({ ...PARK_DRAFT, name: 'Picnic' }, STATION).name).toBe('Picnic');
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
