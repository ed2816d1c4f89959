/** Android cannot read a larger row back. */
export const MAX_STORED_VALUE_BYTES = 2_000_000;

/** Operations take effect in call order. A failed read rejects; it never resolves as empty. */
export interface KeyValueStorage {
  getKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  /** Takes any number of keys. Absent keys are omitted from the result. */
  getItems(keys: string[]): Promise<Record<string, string>>;
  /** Atomic. Rejects and stores nothing if a value exceeds `MAX_STORED_VALUE_BYTES`. */
  setItems(valuesByKey: Record<string, string>): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
}
