import { noop } from 'es-toolkit';
import type { Unsubscribe } from '../../src/shared/application/ports';

function createPendingPromise(): Promise<never> {
  return new Promise(noop);
}

/**
 * One launch of the app. A killed app's objects stay in the host's memory, so this disconnects them
 * from the device: their timers and listeners are removed, and their calls never settle.
 */
export class AppProcess {
  private isKilled = false;
  private readonly subscriptions = new Set<Unsubscribe>();

  killProcess(): void {
    this.isKilled = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** Makes `killProcess` call `unsubscribe`. Returns the function that ends the subscription. */
  trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    if (this.isKilled) {
      unsubscribe();
    }
    this.subscriptions.add(unsubscribe);
    return () => {
      this.subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  }

  /** After `killProcess`, `call` does not start, and a call in progress never settles. */
  guardCall<Result>(call: () => Promise<Result>): Promise<Result> {
    if (this.isKilled) {
      return createPendingPromise();
    }
    // `finally` waits for a promise that its callback returns, which withholds the result.
    return call().finally(() => (this.isKilled ? createPendingPromise() : undefined));
  }

  /** Applies `guardCall` to every method of `port` that returns a promise. */
  guardPort<Port extends object>(port: Port): Port {
    return new Proxy(port, {
      get: (target, name) => {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') {
          return member;
        }
        return (...parameters: unknown[]) => {
          if (this.isKilled) {
            return createPendingPromise();
          }
          const result: unknown = member.apply(target, parameters);
          return result instanceof Promise ? this.guardCall(() => result) : result;
        };
      },
    });
  }
}
