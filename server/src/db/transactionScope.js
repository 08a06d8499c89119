import { AsyncLocalStorage } from 'node:async_hooks';

const storage = new AsyncLocalStorage();

/**
 * The namespace that `Sequelize.useCLS` asks for. With it every query joins the transaction it
 * runs inside, so none can forget to and wait for a second connection from a drained pool.
 */
export const transactionScope = {
  run: (work) => storage.run(new Map(), work),
  bind: (work) => AsyncLocalStorage.bind(work),
  get: (key) => storage.getStore()?.get(key),
  set: (key, value) => storage.getStore().set(key, value),
};
