import { fileURLToPath } from 'node:url';

import { drawBackground, drawLine, renderSvg } from './shapes';

const fontPath = fileURLToPath(
  new URL('../../../assets/fonts/Figtree-ExtraBold.ttf', import.meta.url),
);

export interface SponsorBanner {
  name: string;
  backgroundColor: string;
  textColor: string;
  /** An outline in a square of 100. */
  iconPath: string;
}

export const sponsorBanners: SponsorBanner[] = [
  {
    name: 'Fietsen van Dijk',
    backgroundColor: '#fde68a',
    textColor: '#713f12',
    iconPath:
      'M0 64a19 19 0 1 0 38 0a19 19 0 1 0-38 0M62 64a19 19 0 1 0 38 0a19 19 0 1 0-38 0M19 64L37 36H71L50 64ZM50 64L32 25M25 25H41M81 64L66 19H78',
  },
  {
    name: 'Fysio De Zeereep',
    backgroundColor: '#1e3a8a',
    textColor: '#ffffff',
    iconPath: 'M50 90C-24 42 18-12 50 26C82-12 124 42 50 90ZM24 50H38L45 38L55 63L62 50H76',
  },
  {
    name: 'Strandhuis Noord',
    backgroundColor: '#ffe4dc',
    textColor: '#9a3412',
    iconPath:
      'M26 58a24 24 0 0 1 48 0M4 58H96M50 10V20M17 24L24 31M83 24L76 31M5 80q11-12 22 0t23 0t23 0t22 0',
  },
];

/** Renders a banner of 1200 x 240: the icon, then the name. */
export function renderSponsorBanner(banner: SponsorBanner): Promise<Buffer> {
  const icon = `<g transform="translate(190 58) scale(1.25)">${drawLine(banner.iconPath, banner.textColor, 7)}</g>`;
  const text = {
    text: `<span foreground="${banner.textColor}">${banner.name}</span>`,
    font: 'Figtree Ultra-Bold 80',
    fontfile: fontPath,
    rgba: true,
  };
  return renderSvg(1200, 240, drawBackground(banner.backgroundColor) + icon)
    .composite([{ input: { text }, left: 360, top: 90 }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}
