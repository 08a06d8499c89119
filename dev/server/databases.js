import { randomBytes } from 'node:crypto';
import os from 'node:os';
import pg from 'pg';
import { SetupError } from '../../server/src/platform/errors.js';

const NO_SUCH_DATABASE = '3D000';

function devDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/sumire_dev');
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  url.port ||= process.env.PGPORT ?? '5432';
  return url.href;
}

const sibling = (name) => Object.assign(new URL(devDatabaseUrl()), { pathname: name }).href;

async function run(connectionString, sql) {
  const client = new pg.Client({ connectionString });
  await client.connect().catch((cause) => {
    const { host } = new URL(connectionString);
    throw new SetupError(
      `PostgreSQL cannot be reached at ${host} (${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  });
  await client.query(sql).finally(() => client.end());
}

const create = (name) =>
  run(
    sibling('postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  );

export async function ensureDevDatabase() {
  const url = devDatabaseUrl();
  await run(url, 'SELECT 1').catch((error) => {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
    return create(decodeURIComponent(new URL(url).pathname.slice(1)));
  });
  return url;
}

/** An empty, throw-away database on the same PostgreSQL server as the dev one. */
export async function createScratchDatabase() {
  const name = `sumire_scratch_${randomBytes(6).toString('hex')}`;
  await create(name);
  return {
    url: sibling(name),
    drop: () => run(sibling('postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
