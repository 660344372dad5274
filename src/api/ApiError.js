/** A refusal from the server, or `unreachable` when it gave no answer. */
export default class ApiError extends Error {
  constructor({ code, message, ...details }, status) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}
