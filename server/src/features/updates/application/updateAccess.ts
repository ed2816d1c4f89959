import type { Actor, Project } from '@kosmark/domain';
import { createNotFoundError } from '../../../shared/errors/assertions';
import type { Stores, Transaction } from '../../../Stores';
import { isProjectReadable, lockReadableRecord } from '../../projects';
import type { StoredUpdate } from './UpdateStore';

export interface LockedUpdate {
  project: Project;
  update: StoredUpdate;
}

export async function getReadableUpdate(
  stores: Stores,
  actor: Actor,
  updateId: string,
): Promise<StoredUpdate> {
  const update = await stores.updates.findUpdate(updateId);
  if (!update || !(await isProjectReadable(stores, actor, update.projectId))) {
    throw createNotFoundError('update', updateId);
  }
  return update;
}

export async function lockReadableUpdate(
  transaction: Transaction,
  actor: Actor,
  updateId: string,
): Promise<LockedUpdate> {
  const { project, record } = await lockReadableRecord(transaction, actor, {
    entity: 'update',
    id: updateId,
    findRecord: id => transaction.updates.findUpdate(id),
  });
  return { project, update: record };
}
