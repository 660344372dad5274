/** Tells a line's watchers to fetch it again. Call it once an edit to the line is committed. */
export const announceLineChange = (lineId, { liveFeed }) => liveFeed.lineChanged(lineId);
