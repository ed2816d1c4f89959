import { ApiError, type Actor, type Entity } from '@kosmark/domain';

/** Also thrown for a record that the caller may not read, so that its existence stays hidden. */
export function createNotFoundError(entity: Entity, id: string): ApiError {
  return new ApiError('not_found', `No ${entity} with id ${id} exists or is readable`);
}

export function createIdConflictError(id: string): ApiError {
  return new ApiError('id_conflict', `id ${id} already names a record with other content`);
}

/** `operation` completes the sentence "may not …". */
export function assertPermitted(isPermitted: boolean, actor: Actor, operation: string): void {
  if (!isPermitted) {
    throw new ApiError(
      'forbidden',
      `User ${actor.id} with role ${actor.role} may not ${operation}`,
    );
  }
}
