import { canReplaceUpdate, type Actor, type SubmitUpdateInput } from '@kosmark/domain';
import { createValidationError } from '../../../shared/errors/validation';
import type { StoredUpdate, UpdateStore } from './UpdateStore';

async function listReplacementChain(
  store: UpdateStore,
  updateId: string | null,
): Promise<StoredUpdate[]> {
  const update = updateId && (await store.findUpdate(updateId));
  return update ? [update, ...(await listReplacementChain(store, update.replacesUpdateId))] : [];
}

/**
 * Lists the returned updates that `input` corrects, newest first.
 * Throws `validation_failed` when `actor` may not replace `input.replacesUpdateId`.
 */
export async function listPredecessors(
  store: UpdateStore,
  actor: Actor,
  input: SubmitUpdateInput,
): Promise<StoredUpdate[]> {
  const predecessors = await listReplacementChain(store, input.replacesUpdateId);
  const [replacedUpdate] = predecessors;
  const isReplaceable =
    replacedUpdate?.projectId === input.projectId && canReplaceUpdate(actor, replacedUpdate);
  if (input.replacesUpdateId && !isReplaceable) {
    const cause = "must name the caller's returned update of this project that has no replacement";
    throw createValidationError(input, 'replacesUpdateId', cause);
  }
  return predecessors;
}
