import {Mutex} from 'async-mutex';

/** Returns a function that runs the operations of one key one at a time. */
export function createKeyedMutex() {
  const mutexes = new WeakMap<object, Mutex>();
  return <Result>(key: object, operation: () => Promise<Result>) => {
    const mutex = mutexes.get(key) ?? new Mutex();
    mutexes.set(key, mutex);
    return mutex.runExclusive(operation);
  };
}
