import { Mutex } from 'es-toolkit';

export type SerialExecutor = <T>(runTask: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in the order of its calls. */
export function createSerialExecutor(): SerialExecutor {
  const mutex = new Mutex();
  return async runTask => {
    await mutex.acquire();
    try {
      return await runTask();
    } finally {
      mutex.release();
    }
  };
}
