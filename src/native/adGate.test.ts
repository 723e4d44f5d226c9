import { unavailableAdGate } from './adGate';

jest.useFakeTimers();

it('resolves without waiting for a timer', async () => {
  await expect(unavailableAdGate.showIfDue()).resolves.toBeUndefined();
});
