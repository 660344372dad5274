export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in again.');

export const forbidden = () => new Refusal(403, 'forbidden', 'Your role does not allow this.');

export const notFound = (thing) => new Refusal(404, 'not_found', `There is no such ${thing}.`);

export const tooManyRequests = (retryInSeconds) =>
  new Refusal(429, 'too_many_requests', 'Too many requests. Wait, then try again.', {
    retryInSeconds,
  });

export const unavailable = () => new Refusal(503, 'unavailable', 'The database does not answer.');

/** `fields` maps each bad field to its problem, such as `{ phone: 'phone_invalid' }`. */
export const invalidInput = (fields) => {
  const problems = Object.entries(fields).map(([field, problem]) => `${field} (${problem})`);
  return new Refusal(400, 'invalid_input', `Check ${problems.join(', ')}.`, { fields });
};
