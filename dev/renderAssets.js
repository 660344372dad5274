import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const TEAL = '#0B5D5B';
const AMBER = '#F5B335';

const colored = await readFile('assets/mark.svg', 'utf8');
const white = colored.replaceAll(AMBER, '#FFFFFF');

// `share` is how much of the side the mark takes. Android's launchers show only the middle 61%.
const IMAGES = [
  { name: 'icon', mark: colored, side: 1024, share: 0.74, ground: TEAL },
  { name: 'logo', mark: colored, side: 288, share: 0.74, ground: TEAL, radius: 66 },
  { name: 'adaptive-icon', mark: colored, side: 1024, share: 0.52 },
  { name: 'monochrome-icon', mark: white, side: 1024, share: 0.52 },
  { name: 'splash-icon', mark: colored, side: 1024, share: 0.9 },
  { name: 'notification-icon', mark: white, side: 96, share: 0.92 },
];

const render = async ({ name, mark, side, share, ground = 'none', radius = 0 }) => {
  const tile = `<svg width="${side}" height="${side}">
    <rect width="100%" height="100%" rx="${radius}" fill="${ground}"/>
  </svg>`;
  const sizedMark = await sharp(Buffer.from(mark))
    .resize(Math.round(side * share))
    .toBuffer();
  await sharp(Buffer.from(tile))
    .composite([{ input: sizedMark }])
    .toFile(`assets/${name}.png`);
};

await Promise.all(IMAGES.map(render));
