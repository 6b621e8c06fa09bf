import sharp, { type Sharp } from 'sharp';

export const palette = {
  forest: '#064e3b',
  green: '#047857',
  turf: '#0f9468',
  mint: '#a7f3d0',
  sand: '#fcd34d',
  amber: '#f59e0b',
  cream: '#fef3c7',
  coral: '#f2674a',
  sky: '#c8e9fb',
  blue: '#1d5fd1',
  navy: '#14213d',
  white: '#ffffff',
};

export function renderSvg(width: number, height: number, content: string): Sharp {
  const attributes = `width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`),
  );
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_item, index) => drawShape(index)).join('');
}

export function drawBackground(color: string): string {
  return `<rect width="100%" height="100%" fill="${color}"/>`;
}

export function drawLine(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function drawArea(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawDisc(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawBall(x: number, y: number, radius: number, color = palette.white): string {
  const dimples = repeatShape(
    6,
    index => `<circle cx="52" r="10" transform="rotate(${index * 60 + 15})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${radius / 100})" fill="#0000001c">
    <ellipse cx="22" cy="92" rx="104" ry="22" fill="#00000030"/>
    ${drawDisc(0, 0, 100, color)}<circle r="10"/>${dimples}
    <path d="M71-71A100 100 0 0 1-71 71A112 112 0 0 0 71-71"/></g>`;
}

/** Draws an upright stick, 560 long, whose head rests on (`x`, `y`). */
export function drawStick(x: number, y: number, angle: number, color: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    ${drawLine('M0-540V-62C0-8 70-4 76-62', color, 36)}
    ${drawLine('M0-540V-370', palette.navy, 38)}
    ${repeatShape(6, index => drawLine(`M-15 ${-520 + index * 28}l30-10`, palette.white, 3, 0.35))}
    ${drawArea('M-18-250l36-22v30l-36 22zM-18-204l36-22v12l-36 22z', palette.white)}</g>`;
}

/** Draws a goal, 360 wide, centred on `x` with its base at `y`. */
export function drawGoal(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    ${drawArea('M-180 0v-210h360V0z', palette.navy, 0.45)}
    ${repeatShape(14, index => drawLine(`M${-156 + index * 24}-210V-4`, palette.white, 2, 0.5))}
    ${repeatShape(7, index => drawLine(`M-180 ${-186 + index * 24}h360`, palette.white, 2, 0.5))}
    ${drawArea('M-180 0v-50h360V0z', palette.navy)}
    ${drawLine('M-180 0v-210h360V0', palette.white, 13)}</g>`;
}

/** Draws the club's crest in a square of `size` whose top left corner is (`x`, `y`). */
export function drawCrest(x: number, y: number, size: number): string {
  const shield = 'M13 5H87V50C87 72 70 87 50 95C30 87 13 72 13 50Z';
  return `<g transform="translate(${x} ${y}) scale(${size / 100})">
    <clipPath id="shield"><path d="${shield}"/></clipPath>
    ${drawArea(shield, palette.green)}
    <g clip-path="url(#shield)">${drawArea('M8 64C24 42 36 38 50 55C62 40 74 40 92 60V100H8Z', palette.sand)}</g>
    ${drawDisc(63, 27, 8.5, palette.white)}${drawLine(shield, palette.white, 7)}</g>`;
}
