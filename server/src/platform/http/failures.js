import { ConnectionError } from 'sequelize';
import { AppError, notFound, tooLarge, unavailable } from '../errors.js';

// PostgreSQL's classes for a lost connection and for a server that is going down.
const DATABASE_AWAY = /^(08|57P|ECONNRESET$|EPIPE$)/;
const CONNECTION_LOST = /Connection terminated|not queryable/;

const isDatabaseAway = (error) =>
  error instanceof ConnectionError ||
  DATABASE_AWAY.test((error.parent ?? error).code) ||
  CONNECTION_LOST.test(error.message);

/** Turns whatever was thrown into the one error shape, logging what no caller caused. */
export function explainFailure(error, log) {
  if (error instanceof AppError) return error;
  if (error.status === 404) return notFound('file');
  if (error.status === 413) return tooLarge('That request is too large.');
  if (error.status >= 400 && error.status < 500) {
    return new AppError(400, 'malformed', `That request couldn’t be read: ${error.message}`);
  }
  if (isDatabaseAway(error)) {
    log.warn({ err: error }, 'the database is out of reach');
    return unavailable('Sumire is briefly unavailable. Please try again.');
  }
  log.error({ err: error }, 'unexpected failure');
  return new AppError(500, 'server_error', 'Something went wrong on our side. Please try again.');
}
