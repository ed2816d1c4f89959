import type { RecordChange } from '@kosmark/domain';
import { ApiClient, Synchronizer } from '../infrastructure';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useService } from './useService';

interface MutationOptions<Input, Result> {
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>;
  /** What the request writes. It is refetched at once, without waiting for its live event. */
  change: RecordChange | RecordChange[];
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: unknown) => void;
}

/** A write to a record of a project also changes the project's totals and version. */
function addProjectChange(change: RecordChange): RecordChange[] {
  const { projectId } = change;
  return projectId ? [change, { entity: 'project', id: projectId, projectId }] : [change];
}

export function useApiMutation<Input = void, Result = void>({
  sendRequest,
  change,
  onSuccess,
  onError,
}: MutationOptions<Input, Result>): AsyncAction<Input> {
  const api = useService(ApiClient);
  const synchronizer = useService(Synchronizer);
  const changes = [change].flat().flatMap(addProjectChange);

  return useAsyncAction(async (input: Input) => {
    // A refusal often means that the screen is stale, so it causes a refetch too.
    const result = await sendRequest(api, input).finally(
      () => void synchronizer.applyChanges(changes),
    );
    onSuccess?.(result, input);
  }, onError);
}
