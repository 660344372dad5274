import { locationAt } from './pretendDrive';
import secureStore from './secureStore';
import server from './server';
import { SECOND } from '../../../domain/time';
import { createSharingTask } from '../../../src/api/createSharingTask';
import { askAsSystem } from '../SystemPrompt';

const KEY = 'preview/location';

let timer;

const reportLocation = async () => {
  if (await sharing.read()) await sharing.takeLocations([locationAt(Date.now())]);
};

const sharing = createSharingTask({
  secureStore,
  server,
  startUpdates: async () => {
    clearInterval(timer);
    timer = setInterval(reportLocation, SECOND);
  },
  stopUpdates: async () => clearInterval(timer),
});

const askPermission = async () => {
  const answer = await askAsSystem({
    icon: 'map-marker-outline',
    title: "Allow Mahatta to use this phone's location?",
    body: "The preview drives along the trip's stops.",
    answers: {
      allowed: 'While using the app',
      notAllowed: "Don't allow",
    },
  });
  localStorage.setItem(KEY, answer);
};

export default {
  sharing,
  findProblem: async () => {
    const answer = localStorage.getItem(KEY) ?? 'notAllowed';
    return answer === 'allowed' ? null : answer;
  },
  askPermission,
  openLocationSettings: askPermission,
};
