import sharp from 'sharp';

const SIZE = 1024;
const ACCENT = '#FF6B35';
const BACKGROUND = '#111315';

const FINGERS = [
  { x: 322, top: 372 },
  { x: 420, top: 338 },
  { x: 518, top: 352 },
  { x: 616, top: 398 },
];

function drawHand(attributes: string): string {
  const fingers = FINGERS.map(({ x, top }) => `M${x} 640V${top + 43}a43 43 0 0 1 86 0V640Z`);
  const palm = 'M322 590H702V670Q702 770 632 812V880H392V812Q322 770 322 670Z';
  const thumb = 'M400 690V815Q330 790 290 730L232 640a43 43 0 0 1 72 -47Z';
  return `<path d="${fingers.join('')}${palm}${thumb}" ${attributes}/>`;
}

/** Draws a hand that hangs from the slot of a board, scaled by `scale` around the centre. */
function drawMark(scale: number, boardColor: string, handColor: string): string {
  return `
    <linearGradient id="wood" x2="0" y2="1">
      <stop stop-color="#F3DBB0"/><stop offset="1" stop-color="#CFA468"/>
    </linearGradient>
    <mask id="cutouts">
      <rect width="1024" height="1024" fill="white"/>
      <rect x="222" y="300" width="580" height="140" rx="70"/>
      ${drawHand('stroke="black" stroke-width="28" stroke-linejoin="round"')}
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -540)">
      <rect x="122" y="200" width="780" height="340" rx="150" fill="${boardColor}" mask="url(#cutouts)"/>
      ${drawHand(`fill="${handColor}"`)}
    </g>`;
}

function renderSvg(content: string): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

async function renderAppIcons(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await renderSvg(drawMark(1, 'url(#wood)', ACCENT))
    .flatten({ background: BACKGROUND })
    .toFile('assets/icon.png');
  // Android masks adaptive icons and splash icons to a circle of about two thirds of the image.
  await renderSvg(drawMark(0.64, 'url(#wood)', ACCENT)).toFile('assets/adaptive-icon.png');
  await renderSvg(drawMark(0.64, 'white', 'white')).toFile('assets/monochrome-icon.png');
  await renderSvg(drawMark(0.9, 'url(#wood)', ACCENT)).toFile('assets/splash-icon.png');
  await renderSvg(drawMark(1.2, 'white', 'white'))
    .resize(96)
    .toFile('assets/notification-icon.png');
}

void renderAppIcons();
