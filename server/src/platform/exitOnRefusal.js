import { AppError, SetupError } from './errors.js';

/** For entry points: a fault that the operator can mend is one plain message, with no stack. */
export function exitOnRefusal(error) {
  if (!(error instanceof SetupError || error instanceof AppError)) throw error;
  console.error(error.message);
  process.exit(1);
}
