import { limitAsync } from 'es-toolkit/promise';

type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** The returned function runs each operation after those of its earlier calls have settled. */
export function createSerialQueue(): SerialQueue {
  return limitAsync(operation => operation(), 1);
}
