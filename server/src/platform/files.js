import fs from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from './errors.js';

/** Private storage. Names are relative, and are always made by the server, never by a caller. */
export async function openFiles({ storageDir }) {
  try {
    await fs.mkdir(storageDir, { recursive: true, mode: 0o700 });
    await fs.access(storageDir, fs.constants.W_OK);
  } catch (error) {
    throw new SetupError(`STORAGE_DIR cannot be written to: ${error.message}`);
  }

  const locate = (name) => path.join(storageDir, name);
  return {
    locate,
    async write(name, bytes) {
      await fs.mkdir(path.dirname(locate(name)), { recursive: true });
      await fs.writeFile(locate(name), bytes, { mode: 0o600, flush: true });
    },
    copy: (from, to) => fs.cp(locate(from), locate(to)),
    remove: (name) => fs.rm(locate(name), { recursive: true, force: true }),
  };
}

/** A job, so that files go only once the rows that named them are gone for good. */
export async function removeFiles({ files }, { names }) {
  await Promise.all(names.map(files.remove));
}
