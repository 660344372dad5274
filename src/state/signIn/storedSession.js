const KEY = 'session';

// Secure storage holds `{ userId, refreshToken }`, without the token while fingerprint is on.

export const readStoredSession = async ({ secureStore }) => JSON.parse(await secureStore.get(KEY));

export const writeStoredSession = async ({ secureStore }, session) => {
  try {
    await secureStore.set(KEY, JSON.stringify(session));
  } catch (cause) {
    throw Object.assign(new Error('Could not save', { cause }), { code: 'not_saved' });
  }
};

export const removeStoredSession = ({ secureStore }) => secureStore.remove(KEY);
