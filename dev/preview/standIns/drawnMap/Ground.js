import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const TILE = 480;
const STREET = 2.5;
const LARGEST_BLOCK = 44;
const STREET_COLOR = '#FBFBF9';
const BLOCK_COLORS = [
  ...Array(9).fill('#ECEEE9'),
  ...Array(5).fill('#E7EAE5'),
  '#F1ECE1',
  '#D5E8D0',
];
const AVENUES = 'M0 150H480M190 0V480M0 390C160 450 320 330 480 390M400 0C360 160 440 320 400 480';

/** The same share between 0 and 1 for the same block, so the town never changes. */
const chanceOf = ({ x, y, width }) => Math.abs(Math.sin(x * 12.9 + y * 78.2 + width) * 437.5) % 1;

const splitIntoBlocks = (area) => {
  const [start, side] = area.width > area.height ? ['x', 'width'] : ['y', 'height'];
  if (area[side] <= LARGEST_BLOCK) return [area];
  const cut = area[side] * (0.35 + 0.3 * chanceOf(area));
  const first = { ...area, [side]: cut };
  const second = { ...area, [start]: area[start] + cut, [side]: area[side] - cut };
  return [first, second].flatMap(splitIntoBlocks);
};

const drawBlock = (block) => (
  <Rect
    key={`${block.x} ${block.y}`}
    x={block.x + STREET / 2}
    y={block.y + STREET / 2}
    width={block.width - STREET}
    height={block.height - STREET}
    rx={2}
    fill={BLOCK_COLORS[Math.floor(chanceOf(block) * BLOCK_COLORS.length)]}
  />
);

const QUARTERS = [
  { x: 0, y: 0, width: 190, height: 150 },
  { x: 190, y: 0, width: 290, height: 150 },
  { x: 0, y: 150, width: 190, height: 330 },
  { x: 190, y: 150, width: 290, height: 330 },
];

const town = (
  <>
    <Rect width={TILE} height={TILE} fill={STREET_COLOR} />
    {QUARTERS.flatMap(splitIntoBlocks).map(drawBlock)}
    <Path d={AVENUES} fill="none" stroke="#DDE1DB" strokeWidth={8} />
    <Path d={AVENUES} fill="none" stroke="#FFFFFF" strokeWidth={6.5} />
  </>
);

/** An imaginary town that moves with the camera. As with map tiles, each whole zoom starts anew. */
const Ground = ({ camera, middle }) => {
  const level = Math.floor(camera.zoom);
  // The streets run askew, and the camera's place is measured along them.
  const tilt = 0.3;
  const along = camera.x * Math.cos(tilt) + camera.y * Math.sin(tilt);
  const across = camera.y * Math.cos(tilt) - camera.x * Math.sin(tilt);
  const transform = [
    `translate(${middle.x} ${middle.y})`,
    `rotate(${(tilt * 180) / Math.PI})`,
    `scale(${2 ** (camera.zoom - level)})`,
    `translate(${-(along * 2 ** level) % TILE} ${-(across * 2 ** level) % TILE})`,
  ].join(' ');

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id="town"
          width={TILE}
          height={TILE}
          patternUnits="userSpaceOnUse"
          patternTransform={transform}>
          {town}
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#town)" />
    </Svg>
  );
};

export default Ground;
