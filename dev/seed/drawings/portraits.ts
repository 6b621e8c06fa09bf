import { drawArea, drawBackground, drawDisc, drawLine, palette, renderSvg } from './shapes';

/** The SVG paths behind and in front of the head. */
const hairStyles = {
  short: {
    back: '',
    front: 'M31 47C25 26 38 17 50 18C64 14 76 27 69 47L65 35C56 37 44 35 39 31L34 38Z',
  },
  long: {
    back: 'M26 46C24 12 76 12 74 46L77 80H23Z',
    front: 'M30 52C25 16 75 16 70 52C67 42 61 37 57 31C50 39 36 38 30 52Z',
  },
  bun: {
    back: 'M40 16a10 9 0 1 1 20 0a10 9 0 1 1-20 0Z',
    front: 'M31 47C24 12 76 12 69 47C64 37 56 36 50 30C44 36 36 37 31 47Z',
  },
  curly: {
    back: 'M30 54a9 9 0 0 1-6-15a10 10 0 0 1 7-16a11 11 0 0 1 19-8a11 11 0 0 1 19 8a10 10 0 0 1 7 16a9 9 0 0 1-6 15Z',
    front: 'M31 44C27 14 73 14 69 44C65 29 35 29 31 44Z',
  },
};

export interface Portrait {
  hairStyle: keyof typeof hairStyles;
  hairColor: string;
  skinColor: string;
  hasBeard?: boolean;
}

const { amber, blue, coral, cream, green, mint, navy, sky, white } = palette;
const backgroundColors = [mint, sky, cream];
const shirtColors = [green, navy, coral, blue, amber];

/** `index` selects the colours of the background and the shirt. */
export function renderPortrait(
  { hairStyle, hairColor, skinColor, hasBeard }: Portrait,
  index: number,
): Promise<Buffer> {
  const shapes = [
    drawBackground(backgroundColors[index % backgroundColors.length] ?? mint),
    drawArea(hairStyles[hairStyle].back, hairColor),
    drawArea(
      'M12 100C12 82 28 75 50 75S88 82 88 100Z',
      shirtColors[index % shirtColors.length] ?? green,
    ),
    drawArea('M42 60V76L50 85L58 76V60Z', skinColor),
    drawArea('M42 60V70Q50 76 58 70V60Z', navy, 0.15),
    drawLine('M41 76L50 86L59 76', white, 2.5),
    drawDisc(32, 49, 4, skinColor),
    drawDisc(68, 49, 4, skinColor),
    drawArea('M32 42C32 18 68 18 68 42V50C68 76 32 76 32 50Z', skinColor),
    hasBeard
      ? drawArea('M32 48C30 80 70 80 68 48C66 60 58 54 50 55C42 54 34 60 32 48Z', hairColor)
      : '',
    drawArea(hairStyles[hairStyle].front, hairColor),
    drawDisc(43, 47, 1.9, navy),
    drawDisc(57, 47, 1.9, navy),
    drawLine('M48 53Q50 54.5 52 53', navy, 1.2, 0.3),
    drawArea('M43.5 58H56.5C55 65 45 65 43.5 58Z', white),
  ];
  return renderSvg(400, 400, `<g transform="scale(4)">${shapes.join('')}</g>`)
    .png()
    .toBuffer();
}
