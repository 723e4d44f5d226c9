import { decodeText } from './decodeText';

function parseHex(hexText: string) {
  return new Uint8Array(Buffer.from(hexText, 'hex'));
}

test.each([
  ['UTF-8', 'efbbbfe88ab1e781ab', '花火'],
  ['Shift_JIS', '89d489ce', '花火'],
  ['Windows-1252', '436166e92080', 'Café €'],
  ['UTF-16', 'fffeb1826b70', '花火'],
  ['UTF-16', 'feff82b1706b', '花火'],
])('decodes the %s bytes %s', async (encoding, hexText, expectedText) => {
  expect(await decodeText(parseHex(hexText), encoding)).toBe(expectedText);
});

test.each([
  ['Shift_JIS', '89d489ce'],
  ['Windows-1252', '436166e9'],
  ['UTF-16', 'fffeb1826b70'],
])('refuses %s bytes as UTF-8', async (_encoding, hexText) => {
  await expect(decodeText(parseHex(hexText), 'UTF-8')).rejects.toThrow('invalidEncoding');
});

test('decodes a character whose bytes are in two parts', async () => {
  const text = '花'.repeat(30_000);

  expect(await decodeText(new TextEncoder().encode(text), 'UTF-8')).toBe(text);
});
