import { askAsSystem } from '../SystemPrompt';

const KEY = 'preview/fingerprintCredential';

const ANSWERS = { touched: 'Touch the sensor', cancelled: 'Dismiss', lockedOut: 'Fail five times' };

const askForFinger = (title, answers) => askAsSystem({ icon: 'fingerprint', title, answers });

export default {
  check: async () => ({ kind: 'fingerprint', problem: null }),
  save: async (credential, prompt) => {
    const answer = await askForFinger(prompt, ANSWERS);
    if (answer !== 'touched') return { problem: answer };
    localStorage.setItem(KEY, credential);
    return {};
  },
  read: async (prompt) => {
    const answer = await askForFinger(prompt, { ...ANSWERS, changed: 'Enrol another finger' });
    return answer === 'touched' ? { credential: localStorage.getItem(KEY) } : { problem: answer };
  },
  remove: async () => localStorage.removeItem(KEY),
};
