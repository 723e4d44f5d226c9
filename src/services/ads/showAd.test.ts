import { showAd } from './showAd';

/** Starts an ad, and returns a mock that is called when `showAd` resolves. */
function startAd(showIfDue: () => Promise<void>) {
  const handleEnd = jest.fn();
  void showAd({ adGate: { showIfDue }, reportError: jest.fn() }).then(handleEnd);
  return handleEnd;
}

function playFiveSecondAd() {
  return new Promise<void>(resolve => setTimeout(resolve, 5000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stays pending while the ad plays', async () => {
  const handleEnd = startAd(playFiveSecondAd);

  await jest.advanceTimersByTimeAsync(4999);

  expect(handleEnd).not.toHaveBeenCalled();
});

test('resolves when the ad ends', async () => {
  const handleEnd = startAd(playFiveSecondAd);

  await jest.advanceTimersByTimeAsync(5000);

  expect(handleEnd).toHaveBeenCalled();
});

test('resolves when the ad rejects', async () => {
  const adGate = { showIfDue: () => Promise.reject(new Error('no fill')) };

  await expect(showAd({ adGate, reportError: jest.fn() })).resolves.toBeUndefined();
});

test('resolves when the ad gate throws synchronously', async () => {
  const showIfDue = () => {
    throw new Error('not initialized');
  };

  await expect(showAd({ adGate: { showIfDue }, reportError: jest.fn() })).resolves.toBeUndefined();
});

test('resolves after 15 seconds when the ad never ends', async () => {
  const handleEnd = startAd(() => new Promise(() => undefined));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(handleEnd).toHaveBeenCalled();
});
