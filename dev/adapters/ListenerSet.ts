import type { Unsubscribe } from '../../src/shared/application/ports';

export class ListenerSet<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  get size(): number {
    return this.listeners.size;
  }

  addListener(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  notifyListeners(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}
