import jsQR from 'jsqr';

/** The text of the QR code in an image file, or null. */
export const readScreenshot = async (file) => {
  const image = await createImageBitmap(file);
  const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
  pen.drawImage(image, 0, 0);
  const { data, width, height } = pen.getImageData(0, 0, image.width, image.height);
  return jsQR(data, width, height)?.data ?? null;
};
