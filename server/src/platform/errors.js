/** A refusal that the caller is meant to see. Its message is fit to show to a member. */
export class AppError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const signedOut = () => new AppError(401, 'signed_out', 'Please sign in again.');
export const forbidden = (code, message) => new AppError(403, code, message);
export const notFound = (what) => new AppError(404, 'not_found', `We couldn’t find that ${what}.`);
export const conflict = (code, message) => new AppError(409, code, message);
export const gone = (code, message) => new AppError(410, code, message);
export const tooLarge = (message, field) => new AppError(413, 'too_large', message, { field });
export const invalid = (code, message, field) => new AppError(422, code, message, { field });
export const unavailable = (message) => new AppError(503, 'unavailable', message);

/** A fault in how the server was set up. Entry points print its message and stop. */
export class SetupError extends Error {}
