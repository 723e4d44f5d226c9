import {
  createTestContext,
  launchContext,
  type TestContext,
} from '../../../test/support/createTestContext';
import { getSettings } from '../../database/repositories/settingsRepository';
import { searchAddress } from './searchAddress';

async function readSearchCount(context: TestContext) {
  return (await getSettings(context.database)).addressSearchCount;
}

test('shows an ad on every second search', async () => {
  const context = await createTestContext({ adGate: { showIfDue: jest.fn() } });
  const adCounts = [];

  for (const query of ['Ueno', 'Ueno', 'Kyoto', 'Osaka']) {
    await searchAddress(context, query);
    adCounts.push(context.adGate.showIfDue.mock.calls.length);
  }

  expect(adCounts).toEqual([0, 1, 1, 2]);
});

test('continues the count after a relaunch', async () => {
  const context = await createTestContext({ adGate: { showIfDue: jest.fn() } });
  await searchAddress(context, 'Ueno');

  await searchAddress(await launchContext(context), 'Kyoto');

  expect(context.adGate.showIfDue).toHaveBeenCalledTimes(1);
});

test('resolves with the candidates when the ad fails', async () => {
  const adGate = { showIfDue: () => Promise.reject(new Error('no fill')) };
  const context = await createTestContext({ adGate });
  await searchAddress(context, 'Kyoto');

  expect(await searchAddress(context, 'Ueno')).toEqual([
    { address: 'Ueno Park, Taito, Tokyo, Japan', lat: 35.7148, lng: 139.7734 },
  ]);
});

test('resolves with the cause when the service is unreachable', async () => {
  const context = await createTestContext();
  context.addressSearch.isOffline = true;

  expect(await searchAddress(context, 'Ueno')).toBe('connection');
});

test('counts a failed search', async () => {
  const context = await createTestContext();
  context.addressSearch.isOffline = true;

  await searchAddress(context, 'Ueno');

  expect(await readSearchCount(context)).toBe(1);
});

test.each([2, 200])('sends a query of %d characters without its outer spaces', async length => {
  const context = await createTestContext();

  await searchAddress(context, ` ${'東'.repeat(length)}\u3000`);

  expect(context.addressSearch.queries).toEqual(['東'.repeat(length)]);
});

test.each([0, 1, 201])('neither sends nor counts a query of %d characters', async length => {
  const context = await createTestContext();

  await expect(searchAddress(context, ` ${'a'.repeat(length)} `)).rejects.toThrow();

  expect(context.addressSearch.queries).toEqual([]);
  expect(await readSearchCount(context)).toBe(0);
});
