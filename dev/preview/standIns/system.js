import { AppState } from 'react-native';

import { askAsSystem } from '../SystemPrompt';
import { direction, setRightToLeft } from '../direction';

export default {
  modelName: 'Browser preview',
  language: navigator.language.split('-')[0],
  isRightToLeft: direction === 'rtl',
  setRightToLeft,
  reload: () => window.location.reload(),
  hideSplash: () => {},
  openSettings: () =>
    askAsSystem({
      icon: 'cog-outline',
      title: "The phone's settings open here",
      answers: { close: 'Back to Mahatta' },
    }),
  newId: () => crypto.randomUUID(),
  getAppState: () => AppState.currentState,
  onAppState: (listener) => AppState.addEventListener('change', listener).remove,
};
