import { credentialsSchema, hasErrorCode, type Credentials } from '@kosmark/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import UserX from 'lucide-react-native/icons/user-x';
import { useStore } from 'zustand';
import { useAsyncAction, useService } from '../../../shared/hooks';
import { SessionManager, type SessionRefusal } from '../../../shared/infrastructure';
import { getErrorMessage, useZodForm, type NoticeProps, type ZodForm } from '../../../shared/ui';

const REFUSAL_NOTICES: Record<SessionRefusal, NoticeProps> = {
  expired: {
    tone: 'warning',
    icon: Clock,
    title: 'Your session has expired',
    message: 'Sign in again. Unsent updates are safe on this phone.',
  },
  disabled: {
    tone: 'danger',
    icon: UserX,
    title: 'Account disabled',
    message: 'Ask your administrator to enable it again.',
  },
};

function getErrorNotice(error: unknown): NoticeProps {
  if (hasErrorCode(error, 'account_disabled')) {
    return REFUSAL_NOTICES.disabled;
  }
  return {
    tone: 'danger',
    icon: CircleAlert,
    title: hasErrorCode(error, 'locked') ? 'Account locked' : undefined,
    message: hasErrorCode(error, 'unauthorized')
      ? 'The email or password is not correct.'
      : getErrorMessage(error),
  };
}

interface SignInViewModel {
  form: ZodForm<typeof credentialsSchema>;
  notice: NoticeProps | null;
  isSigningIn: boolean;
  submitForm: () => void;
}

export function useSignIn(): SignInViewModel {
  const sessionManager = useService(SessionManager);
  const { refusal, user: lastUser } = useStore(sessionManager.store);
  const form = useZodForm(credentialsSchema, {
    email: refusal ? lastUser?.email : '',
    password: '',
  });
  const signIn = useAsyncAction((credentials: Credentials) => sessionManager.signIn(credentials));

  return {
    form,
    notice: signIn.error ? getErrorNotice(signIn.error) : refusal && REFUSAL_NOTICES[refusal],
    isSigningIn: signIn.isPending,
    submitForm: () => void form.handleSubmit(signIn.runAction)(),
  };
}
