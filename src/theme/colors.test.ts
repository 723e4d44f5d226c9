import { COLORS, TONES } from './colors';
import { opacity } from './metrics';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant', 'viewerBackground'];

const BACKGROUNDS_BY_FOREGROUND = {
  textPrimary: [...SURFACES, 'controlTrack', 'accentContainer', 'viewerControl'],
  textSecondary: [...SURFACES, 'controlTrack', 'mapBackground'],
  textTertiary: SURFACES,
  accent: SURFACES,
  accentText: [...SURFACES, 'accentContainer'],
  onAccent: ['accent', 'accentControl'],
  error: [...SURFACES, 'errorContainer'],
  warning: [...SURFACES, 'warningContainer'],
  onInverseSurface: ['inverseSurface'],
  inverseAccent: ['inverseSurface'],
};

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s scheme', scheme => {
  const colorPairs = Object.entries(BACKGROUNDS_BY_FOREGROUND).flatMap(
    ([foreground, backgrounds]) => backgrounds.map(background => [foreground, background]),
  );

  test.each(colorPairs)('%s on %s meets WCAG AA', (foreground, background) => {
    const contrast = calculateContrast(COLORS[scheme][foreground], COLORS[scheme][background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(TONES[scheme]))('the %s tone meets WCAG AA', (_name, tone) => {
    expect(calculateContrast(tone.icon, tone.container)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('a caption on a white photo meets WCAG AA', () => {
  const channel = Math.round(255 * (1 - opacity.captionScrim)).toString(16);

  const contrast = calculateContrast(COLORS.light.onPhoto, `#${channel.repeat(3)}`);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
