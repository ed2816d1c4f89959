import { canAdminister, canBeAssigned, type AssignProjectsInput } from '@kosmark/domain';
import { union } from 'es-toolkit';
import type { RequestContext } from '../../../Context';
import { assertPermitted, createNotFoundError } from '../../../shared/errors/assertions';
import { createValidationError } from '../../../shared/errors/validation';
import { reassignProjects } from './reassignProjects';

/** Adds `userId` to the officers of each project. */
export async function assignProjects(
  context: RequestContext,
  userId: string,
  { projectIds }: AssignProjectsInput,
): Promise<void> {
  const { actor } = context;
  assertPermitted(canAdminister(actor), actor, 'assign projects');

  await context.runInTransaction(async transaction => {
    const [user] = await transaction.users.listUsersByIds([userId]);
    if (!user) {
      throw createNotFoundError('user', userId);
    }
    if (!canBeAssigned(user)) {
      throw createValidationError(
        { id: userId },
        'id',
        'must name an active user who is not a viewer',
      );
    }
    await reassignProjects(transaction, context, projectIds, officerIds =>
      union(officerIds, [userId]),
    );
  });
}
