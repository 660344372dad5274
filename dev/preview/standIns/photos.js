import { askAsSystem } from '../SystemPrompt';

const WIDTH = 720;
const SLIP_LINES = ['AL WADI BANK', 'CASH DEPOSIT', '- - - - - - - -', 'BUS SUBSCRIPTION', 'PAID'];

const keyOf = (photo) => `preview/photos/${photo}`;

const newCanvas = (height) =>
  Object.assign(document.createElement('canvas'), { width: WIDTH, height });

const drawSlip = () => {
  const canvas = newCanvas(960);
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#7C6045';
  pen.fillRect(0, 0, WIDTH, 960);
  pen.fillStyle = '#FFFEFA';
  pen.fillRect(80, 70, 560, 820);
  Object.assign(pen, { fillStyle: '#2B2B30', font: 'bold 44px monospace', textAlign: 'center' });
  SLIP_LINES.forEach((line, index) => pen.fillText(line, WIDTH / 2, 220 + index * 130));
  return canvas;
};

const takePhoto = async () => {
  const answer = await askAsSystem({
    icon: 'camera-outline',
    title: 'The camera opens here',
    answers: { take: 'Take photo', deny: "Don't allow", cancel: 'Close camera' },
  });
  if (answer === 'deny') throw Object.assign(new Error('Camera denied'), { code: 'camera_denied' });
  return answer === 'take' ? drawSlip() : null;
};

const chooseFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const choosePhoto = async () => {
  const file = await chooseFile();
  if (!file) return null;
  const image = await createImageBitmap(file);
  const canvas = newCanvas((WIDTH * image.height) / image.width);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
};

const uriOf = (photo) => localStorage.getItem(keyOf(photo));

export default {
  pick: async (source) => {
    const canvas = await (source === 'camera' ? takePhoto() : choosePhoto());
    if (!canvas) return null;
    const photo = `${crypto.randomUUID()}.jpg`;
    localStorage.setItem(keyOf(photo), canvas.toDataURL('image/jpeg', 0.7));
    return photo;
  },
  recoverPick: async () => null,
  uriOf,
  partOf: async (photo) => (await fetch(uriOf(photo))).blob(),
  remove: (photo) => localStorage.removeItem(keyOf(photo)),
};
