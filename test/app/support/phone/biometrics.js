import { Platform } from 'react-native';

/** A sensor that knows the finger, until a test sets `promptProblem`. It counts its prompts. */
export const createFakeBiometrics = () => {
  const prompt = () => {
    biometrics.promptCount += 1;
    return biometrics.promptProblem;
  };

  const biometrics = {
    check: async () => biometrics.sensor,
    save: async (credential) => {
      const problem = Platform.OS === 'android' ? prompt() : null;
      if (problem) return { problem };
      biometrics.credential = credential;
      return {};
    },
    read: async () => {
      if (!biometrics.credential) return { problem: 'changed' };
      const problem = prompt();
      return problem ? { problem } : { credential: biometrics.credential };
    },
    remove: async () => {
      biometrics.credential = null;
    },

    sensor: { kind: 'fingerprint', problem: null },
    credential: null,
    promptCount: 0,
    promptProblem: null,
    enrolAnotherFinger: () => biometrics.remove(),
  };
  return biometrics;
};
