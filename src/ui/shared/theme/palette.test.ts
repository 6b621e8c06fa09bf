import { darkPalette, lightPalette, tones } from './palette';

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(...hexColors: string[]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...Object.values(tones),
  ...(['text', 'textMuted', 'primary', 'present', 'absent'] as const).flatMap(foreground =>
    (['background', 'surface'] as const).map(background => ({ foreground, background })),
  ),
  { foreground: 'onBrand', background: 'brand' } as const,
  { foreground: 'onPrimary', background: 'primary' } as const,
  { foreground: 'onHeroMuted', background: 'hero' } as const,
  { foreground: 'onBrand', background: 'presentOnHero' } as const,
  { foreground: 'onBrand', background: 'absentOnHero' } as const,
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_themeName, palette) => {
  it.each(textPairs)(
    'keeps $foreground on $background at WCAG AA',
    ({ foreground, background }) => {
      expect(calculateContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
