/** For the `catch` of a write to the phone's storage, so that the failure has words for the user. */
export const throwNotSaved = (cause) => {
  throw Object.assign(new Error('Could not save', { cause }), { code: 'not_saved' });
};
