export interface IdempotencyStore {
  /**
   * Stores `contentHash` for `id` and resolves null, or resolves the hash that `id` already has.
   * Waits for a concurrent transaction that claims the same id.
   */
  claimId(id: string, contentHash: string): Promise<string | null>;
  /** Makes the ids of deleted rows available again. */
  releaseIds(ids: string[]): Promise<void>;
}
