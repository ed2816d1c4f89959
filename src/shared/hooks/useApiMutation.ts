import type { RecordChange } from '@kosmark/domain';
import { ApiClient, Synchronizer } from '../infrastructure';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useService } from './useService';

interface MutationOptions<Input, Result> {
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>;
  /** The written record. It is refetched at once, without waiting for its live event. */
  change: RecordChange;
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: unknown) => void;
}

export function useApiMutation<Input = void, Result = void>({
  sendRequest,
  change,
  onSuccess,
  onError,
}: MutationOptions<Input, Result>): AsyncAction<Input> {
  const api = useService(ApiClient);
  const synchronizer = useService(Synchronizer);
  const { projectId } = change;
  const changes: RecordChange[] = projectId
    ? [change, { entity: 'project', id: projectId, projectId }]
    : [change];

  return useAsyncAction(async (input: Input) => {
    // A refusal often means that the screen is stale, so it causes a refetch too.
    const result = await sendRequest(api, input).finally(
      () => void synchronizer.applyChanges(changes),
    );
    onSuccess?.(result, input);
  }, onError);
}
