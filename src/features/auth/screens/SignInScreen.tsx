import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Icon,
  KeyboardSafeView,
  Notice,
  PasswordField,
  Text,
  TextField,
  useIsKeyboardVisible,
} from '../../../shared/ui';
import { Logo } from '../components/Logo';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen(): ReactElement {
  const { form, notice, isSigningIn, submitForm } = useSignIn();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardSafeView className="bg-background">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginBottom: insets.bottom }}
        contentContainerClassName="grow gap-3 px-6 py-4"
      >
        <View className="max-h-12 flex-1" />
        {!isKeyboardVisible && (
          <View className="pb-4">
            <Logo />
            <Text role="heading" size="hero" weight="bold" className="pt-4">
              Kosmark
            </Text>
            <Text size="title" color="secondary">
              Roads and Buildings Department
            </Text>
          </View>
        )}
        {notice && <Notice {...notice} />}
        <TextField
          form={form}
          name="email"
          label="Official email"
          icon={Mail}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          nextField="password"
        />
        <PasswordField
          form={form}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <Button label="Sign in" isBusy={isSigningIn} onPress={submitForm} className="mt-3" />
        <View className="grow pt-2">
          <Text size="detail" color="secondary" className="text-center">
            Forgot your password?
          </Text>
          <Text size="detail" weight="semibold" className="text-center">
            Contact your administrator
          </Text>
        </View>
        <View className="-mx-3 flex-row flex-wrap items-center justify-center gap-x-2 gap-y-1">
          <Icon icon={ShieldCheck} size={16} />
          <Text size="caption" color="secondary" className="shrink text-center">
            For authorised officials only. Activity is recorded.
          </Text>
        </View>
      </ScrollView>
    </KeyboardSafeView>
  );
}
