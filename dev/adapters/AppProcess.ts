import type { Unsubscribe } from '../../src/shared/application/ports';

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

  guardCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return this.suspendIfKilled() ?? call().finally(() => this.suspendIfKilled());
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
          const result: unknown = this.suspendIfKilled() ?? member.apply(target, parameters);
          return result instanceof Promise ? this.guardCall(() => result) : result;
        };
      },
    });
  }

  private suspendIfKilled(): Promise<never> | undefined {
    return this.isKilled ? new Promise(() => {}) : undefined;
  }
}
