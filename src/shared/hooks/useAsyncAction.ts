import { useRef, useState } from 'react';

export interface ActionState {
  isPending: boolean;
  /** What the last call threw, or null. */
  error: unknown;
}

export interface AsyncAction<Input> extends ActionState {
  /** Never rejects. A call during an earlier one is ignored, which prevents a double submit. */
  runAction: (input: Input) => Promise<void>;
}

export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<void>,
  onError?: (error: unknown) => void,
): AsyncAction<Input> {
  const [state, setState] = useState<ActionState>({ isPending: false, error: null });
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);

  async function runAction(input: Input): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(input);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
      onError?.(error);
    } finally {
      isPendingRef.current = false;
    }
  }

  return { ...state, runAction };
}
