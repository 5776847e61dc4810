import { ACCENT_NAMES } from '@/domain/settings/settings';
import { createPalette, getTint } from '@/theme/palette';

const TONES = ['accent', 'success', 'warning', 'error', 'violet', 'neutral'];
const SURFACES = ['background', 'inset', 'card'];
const THEMES = ['light', 'dark'].flatMap((scheme) =>
  ACCENT_NAMES.map((accent) => [scheme, accent]),
);

function parseChannels(color) {
  return color.match(/[0-9a-f]{2}/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendTint(color, surface) {
  const [red, green, blue, opacity] = parseChannels(getTint(color));
  const surfaceChannels = parseChannels(surface);
  return [red, green, blue].map(
    (value, index) => value * opacity + surfaceChannels[index] * (1 - opacity),
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color, backgroundChannels) {
  const luminances = [getLuminance(parseChannels(color)), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEMES)('%s theme with the %s accent', (scheme, accent) => {
  const palette = createPalette(scheme, accent);

  test('text has a contrast of 4.5 on each surface that it is used on', () => {
    const pairs = [
      ...SURFACES.flatMap((surface) =>
        ['text', 'textSecondary', 'textTertiary', ...TONES].map((color) => [color, surface]),
      ),
      ...['text', 'textSecondary', 'accent'].map((color) => [color, 'raised']),
      ['onAccent', 'accent'],
    ];

    const failingPairs = pairs.filter(
      ([color, surface]) => getContrast(palette[color], parseChannels(palette[surface])) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test('each tone has a contrast of 4.5 on its own tint', () => {
    const pairs = SURFACES.flatMap((surface) => TONES.map((tone) => [tone, surface]));

    const failingPairs = pairs.filter(
      ([tone, surface]) =>
        getContrast(palette[tone], blendTint(palette[tone], palette[surface])) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
