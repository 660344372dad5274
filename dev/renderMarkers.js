import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

const FOLDER = 'assets/markers';
const SVG_DENSITY = 72;
// Android draws a marker's image pixel for pixel, so each screen density needs its own.
const SCALES = [1, 1.5, 2, 3, 4];

const render = (file, scale) => {
  const ending = scale === 1 ? '.png' : `@${scale}x.png`;
  return sharp(`${FOLDER}/${file}`, { density: SVG_DENSITY * scale }).toFile(
    `${FOLDER}/${file.replace('.svg', ending)}`
  );
};

const sources = (await readdir(FOLDER)).filter((file) => file.endsWith('.svg'));
await Promise.all(sources.flatMap((file) => SCALES.map((scale) => render(file, scale))));
