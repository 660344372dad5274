import { askAsSystem } from '../SystemPrompt';
import PassCamera from './passCamera/PassCamera';

const KEY = 'preview/camera';

const getPermission = async () => ({
  granted: localStorage.getItem(KEY) === 'allow',
  canAskAgain: true,
});

const requestPermission = async () => {
  const answer = await askAsSystem({
    icon: 'camera-outline',
    title: 'Allow Mahatta to use the camera?',
    answers: { allow: 'Allow', deny: "Don't allow" },
  });
  localStorage.setItem(KEY, answer);
  return getPermission();
};

export default { getPermission, requestPermission, Camera: PassCamera };
