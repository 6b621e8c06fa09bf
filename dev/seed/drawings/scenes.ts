import {
  drawArea,
  drawBackground,
  drawBall,
  drawCrest,
  drawDisc,
  drawGoal,
  drawLine,
  drawStick,
  palette,
  renderSvg,
  repeatShape,
} from './shapes';

const { amber, blue, coral, cream, forest, green, mint, navy, sand, sky, turf, white } = palette;

function drawPitch(color: string): string {
  return [
    drawArea('M0 400H1200V675H0Z', color),
    repeatShape(6, index =>
      drawArea(`M${index * 240 - 60} 400h120L${index * 520 - 570} 675h-260z`, white, 0.06),
    ),
    drawLine('M0 430H1200M270 430C150 640 1050 640 930 430', white, 7, 0.85),
  ].join('');
}

function drawDunes(farColor: string, nearColor: string): string {
  return [
    drawArea('M0 300C140 190 280 210 430 300S720 200 880 250S1100 310 1200 240V420H0Z', farColor),
    drawArea('M0 370C200 270 330 330 520 360S900 260 1200 360V420H0Z', nearColor),
  ].join('');
}

function drawFloodlight(x: number, direction: 1 | -1): string {
  return `<g transform="translate(${x} 0) scale(${direction} 1)">
    ${drawArea('M-40 150L45 110L620 675H20Z', cream, 0.13)}
    ${drawLine('M0 150V404', '#64748b', 10)}
    <rect x="-54" y="100" width="108" height="62" rx="10" fill="#475569"/>
    ${repeatShape(6, index => drawDisc((index % 3) * 32 - 32, index < 3 ? 118 : 145, 11, cream))}</g>`;
}

function drawCone(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cx="16" cy="8" rx="84" ry="13" fill="#00000028"/>
    ${drawArea('M-48 0L-12-150Q0-162 12-150L48 0Z', coral)}
    ${drawArea('M-35-54L-25-96H25L35-54Z', white)}${drawLine('M-62 0H62', '#d9482b', 16)}</g>`;
}

function drawMug(x: number, color: string): string {
  return `<g transform="translate(${x} 500)">
    ${drawLine('M66-130C136-140 136-40 66-46', color, 20)}
    ${drawArea('M-75-165H75V-36Q75 0 39 0H-39Q-75 0-75-36Z', color)}${drawCrest(-42, -126, 84)}
    ${drawLine('M-24-192c-24-28 22-42 0-74M24-192c-24-28 22-42 0-74', amber, 9, 0.55)}</g>`;
}

function drawBunting(): string {
  const colors = [coral, green, amber, blue];
  const flags = repeatShape(15, index => {
    const x = 40 + index * 80;
    const y = 140 - ((x - 600) / 600) ** 2 * 90;
    return `<path d="M-30 0H30L0 62Z" transform="translate(${x} ${y}) rotate(${(600 - x) / 36})" fill="${colors[index % 4] ?? coral}"/>`;
  });
  return flags + drawLine('M0 50Q600 230 1200 50', navy, 4);
}

function drawConfetti(): string {
  const colors = [sand, mint, coral, white];
  return repeatShape(56, index => {
    const position = `${(index * 457) % 1200} ${(index * index * 37 + index * 91) % 675}`;
    return `<rect width="24" height="10" rx="3" transform="translate(${position}) rotate(${index * 47})" fill="${colors[index % 4] ?? sand}"/>`;
  });
}

// Each scene is 1200 x 675 with its subject in the centre, so that a square crop keeps it.
const sceneLayers = {
  pitch: () => [
    drawBackground(sky),
    drawDisc(850, 160, 62, white),
    drawDunes(cream, sand),
    drawPitch(turf),
    drawGoal(600, 430, 1),
    drawBall(690, 520, 30),
  ],
  floodlights: () => [
    drawBackground(navy),
    repeatShape(30, index => drawDisc((index * 263) % 1200, (index * index * 29) % 220, 2, sky)),
    drawDunes('#1e3157', '#27406e'),
    drawPitch(green),
    drawFloodlight(330, 1),
    drawFloodlight(870, -1),
    drawGoal(600, 430, 0.75),
    drawBall(560, 515, 24, sand),
  ],
  corner: () => [
    drawBackground(blue),
    repeatShape(5, index => drawArea(`M${index * 320} 0h160l-240 675h-160z`, white, 0.05)),
    drawLine('M0 600L1200 470M130 586C60 200 420-20 900-20', white, 14, 0.85),
    `<g transform="translate(470 470) scale(1.9)">${drawStick(0, 0, -32, sand)}</g>`,
    drawLine('M860 350h130M880 400h190M860 450h100', white, 10, 0.35),
    drawBall(735, 400, 88),
  ],
  sticks: () => [
    drawBackground(cream),
    drawDisc(600, 380, 300, sand),
    drawArea('M0 590H1200V675H0Z', turf),
    ...[coral, green, blue, forest, coral].map((color, index) =>
      drawStick(340 + index * 122, 610, (index - 2) * 4, color),
    ),
    drawBall(230, 590, 32),
    drawBall(1000, 600, 32, amber),
  ],
  cones: () => [
    drawBackground(turf),
    repeatShape(4, index => drawArea(`M0 ${index * 180}h1200v90H0z`, white, 0.05)),
    `<g stroke-dasharray="2 26">${drawLine('M40 240C200 480 330 470 440 330S700 120 730 330S700 480 700 500', white, 10)}</g>`,
    drawCone(270, 340, 0.95),
    drawCone(910, 400, 1.2),
    drawCone(540, 490, 1.7),
    drawBall(745, 505, 52),
  ],
  whistle: () => [
    drawBackground(sky),
    drawDisc(600, 338, 270, white),
    ...[turf, sand, coral].map(
      (color, index) =>
        `<rect x="530" y="120" width="170" height="240" rx="18" fill="${color}" transform="rotate(${index * 24 - 24} 615 460)"/>`,
    ),
    drawLine('M770 400C900 330 930 620 1220 480', green, 12),
    drawDisc(764, 402, 22, navy),
    drawArea('M400 335H660V440L560 400H400Q388 368 400 335Z', navy),
    drawDisc(655, 435, 100, navy),
    drawDisc(655, 435, 52, '#31456f'),
    drawArea('M530 334h46v26h-46z', white),
  ],
  clubhouse: () => [
    drawBackground(cream),
    drawBunting(),
    drawArea('M0 500H1200V675H0Z', forest),
    repeatShape(15, index => drawLine(`M${40 + index * 80} 540V675`, white, 4, 0.08)),
    drawArea('M0 500H1200V540H0Z', '#b7793f'),
    drawMug(340, coral),
    drawMug(590, forest),
    drawMug(840, blue),
  ],
  trophy: () => [
    drawBackground(forest),
    drawConfetti(),
    drawDisc(600, 338, 260, green),
    drawLine('M490 190H420C410 290 460 330 520 336M710 190H780C790 290 740 330 680 336', amber, 22),
    drawArea('M578 380h44v70l50 40H528l50-40z', amber),
    drawArea('M475 150H725V250C725 350 670 402 600 402S475 350 475 250Z', sand),
    drawLine('M468 150H732', cream, 18),
    drawLine('M515 508H685', navy, 44),
    drawCrest(535, 200, 130),
  ],
};

export type SceneName = keyof typeof sceneLayers;

export function renderScene(sceneName: SceneName): Promise<Buffer> {
  return renderSvg(1200, 675, sceneLayers[sceneName]().join(''))
    .png({ compressionLevel: 1 })
    .toBuffer();
}
