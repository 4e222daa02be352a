/** Data that cannot be used. `code` and `params` select the message that the player sees. */
export default class DataError extends Error {
  constructor(code, message, params = {}) {
    super(message);
    this.name = 'DataError';
    this.code = code;
    this.params = params;
  }
}

export const getErrorCode = (error, fallbackCode) =>
  error instanceof DataError ? error.code : fallbackCode;
