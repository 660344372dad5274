export const userRoom = (userId) => `user:${userId}`;

export const sessionRoom = (sessionId) => `session:${sessionId}`;

export const lineRoom = (lineId) => `line:${lineId}`;
