import { unavailableAdGate } from './adGate';

it('resolves without waiting for a timer', async () => {
  await expect(unavailableAdGate.showIfDue()).resolves.toBeUndefined();
});
