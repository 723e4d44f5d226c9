import { unavailableAdGate } from './adGate';

test('resolves without waiting for a timer', async () => {
  await expect(unavailableAdGate.showIfDue()).resolves.toBeUndefined();
});
