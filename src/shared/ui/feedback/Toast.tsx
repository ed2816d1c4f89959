import { noop } from 'es-toolkit/function';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useService } from '../../hooks';
import { DEVICE_ADAPTERS } from '../../infrastructure';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { getErrorMessage } from './errorMessages';
import { useAnnouncement } from './useAnnouncement';

const TOAST_KINDS = {
  success: { icon: CircleCheck, durationMs: 3_000 },
  info: { icon: Info, durationMs: 6_000 },
  error: { icon: CircleAlert, durationMs: 6_000 },
};

type ToastKind = keyof typeof TOAST_KINDS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast>(noop);

export function useToast(): ShowToast {
  return use(ToastContext);
}

/** For an action that has no form in which to show its failure. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return error => showToast(getErrorMessage(error), 'error');
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useService(DEVICE_ADAPTERS);
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ message, kind });
    // The keyboard would cover the toast.
    Keyboard.dismiss();
  }, []);

  useAnnouncement(toast?.message);
  useEffect(
    () =>
      toast
        ? clock.startTimer(() => setToast(null), TOAST_KINDS[toast.kind].durationMs)
        : undefined,
    [clock, toast],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          className="pointer-events-none absolute inset-x-4 mb-[88px] items-center"
          style={{ bottom }}
        >
          <View className="max-w-full flex-row items-center gap-2.5 rounded-[14px] bg-foreground px-4 py-3 shadow-lg">
            <Icon icon={TOAST_KINDS[toast.kind].icon} size={18} color="background" />
            <Text size="detail" weight="medium" color="background" className="shrink">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
