import { within } from '@testing-library/react-native';
import jsQR from 'jsqr';
import { Path, Rect, Svg } from 'react-native-svg';
import sharp from 'sharp';

/** Draws the QR code in `element`, a pixel to a dp, and reads it with another library. */
export const photographPass = async (element) => {
  const [svg, ground, modules] = [Svg, Rect, Path].map(
    (type) => within(element).UNSAFE_getByType(type).props
  );
  const picture = `<svg width="${svg.width}" height="${svg.height}" viewBox="${svg.viewBox}">
    <rect x="${ground.x}" y="${ground.y}" width="${ground.width}" height="${ground.height}" fill="${ground.fill}"/>
    <path d="${modules.d}" stroke="${modules.stroke}" stroke-width="${modules.strokeWidth}"/>
  </svg>`;
  const pixels = await sharp(Buffer.from(picture)).ensureAlpha().raw().toBuffer();
  const code = jsQR(pixels, svg.width, svg.height, { inversionAttempts: 'dontInvert' });

  const { topLeftCorner, topRightCorner } = code.location;
  const modulesAcross = 17 + 4 * code.version;
  const moduleWidth = (topRightCorner.x - topLeftCorner.x) / modulesAcross;
  return {
    text: code.data,
    width: svg.width,
    colors: [modules.stroke, ground.fill],
    marginInModules: Math.round(topLeftCorner.x / moduleWidth),
    isMirrored: topLeftCorner.x > svg.width / 2,
  };
};
