import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { Sheet } from './Sheet';

interface ConfirmationOptions {
  /** A question that names the object, such as `Delete running bill RA-02?`. */
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation>(() => Promise.resolve(false));

export function useConfirmation(): RequestConfirmation {
  return use(ConfirmationContext);
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<
    (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null
  >(null);
  const requestConfirmation = useCallback<RequestConfirmation>(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          onClose={() => resolveRequest(false)}
          footer={
            <>
              <Button
                variant={request.isDestructive ? 'destructive' : 'primary'}
                label={request.confirmLabel}
                onPress={() => resolveRequest(true)}
              />
              <Button
                variant="outline"
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => resolveRequest(false)}
              />
            </>
          }
        >
          <ScrollView contentContainerClassName="px-4 pb-2">
            <Text color="secondary">{request.message}</Text>
          </ScrollView>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
