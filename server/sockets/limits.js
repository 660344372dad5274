export const MAX_MESSAGE_BYTES = 10_000;
export const MAX_WATCHED_LINES = 50;
