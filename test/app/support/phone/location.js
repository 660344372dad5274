import { createSharingTask } from '../../../../src/api/createSharingTask';

/** A fix as expo-location reports it. */
export const aLocation = ({ lat = 30, lng = 31.2, accuracy = 8, timestamp = Date.now() } = {}) => ({
  coords: { latitude: lat, longitude: lng, accuracy, heading: 0, speed: 0 },
  timestamp,
});

export const createFakeLocation = ({ secureStore, server, system }) => {
  const createTask = () =>
    createSharingTask({
      secureStore,
      server,
      startUpdates: async (notice) => {
        if (system.getAppState() === 'background') throw new Error('The app is in the background');
        Object.assign(location, { isUpdating: true, notice });
      },
      stopUpdates: async () => {
        Object.assign(location, { isUpdating: false, notice: null });
      },
    });

  const location = {
    sharing: createTask(),
    findProblem: async () => location.problem,
    askPermission: jest.fn(async () => {
      if (location.problem === 'notAllowed') location.problem = location.problemOnceAsked;
    }),
    openLocationSettings: jest.fn(),

    problem: 'notAllowed',
    problemOnceAsked: null,
    isUpdating: false,
    notice: null,
    /** Hands the task a batch of fixes, if updates are on. Each is what `aLocation` takes. */
    report: async (...fixes) => {
      if (location.isUpdating) await location.sharing.takeLocations(fixes.map(aLocation));
    },
    /** As when the app's process dies: updates stop, and only what was stored is left. */
    terminate: () => Object.assign(location, { sharing: createTask(), isUpdating: false }),
  };
  return location;
};
