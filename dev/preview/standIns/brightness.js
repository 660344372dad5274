// A page can't change the screen's brightness.
export default { raise: () => {}, restore: () => {} };
