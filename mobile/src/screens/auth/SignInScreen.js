import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { loginSchema } from '@dutytap/domain/schemas/auth';
import { ActionButton } from '../../components/ActionButton';
import { BrandHeader } from '../../components/BrandHeader';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { ScreenBackground } from '../../components/ScreenBackground';
import { ScrollContent } from '../../components/ScrollContent';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { SignInReasonNotice } from './SignInReasonNotice';

export function SignInScreen() {
  const { t } = useTranslation();
  const { biometricService, sessionService } = useRuntime();
  const { user, expiredUser, lock } = useSession();
  const getErrorMessage = useErrorMessage('auth');
  const email = (user ?? expiredUser)?.email ?? '';
  const { control, handleSubmit, setFocus } = useSchemaForm(loginSchema, { email, password: '' });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const signIn = useMutation({ mutationFn: sessionService.signIn });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));
  const canRetryUnlock = lock !== null && lock.fallbackReason !== 'too_many_failures';

  return (
    <ScreenBackground>
      <ScrollContent isCentered>
        <BrandHeader subtitle={t('auth.tagline')} />
        <SignInReasonNotice />
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email')}
          icon="email-outline"
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('auth.password')}
          icon="lock-outline"
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={signIn.isPending ? undefined : submitForm}
          right={
            <TextInput.Icon
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={isPasswordVisible ? t('auth.hidePassword') : t('auth.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {signIn.isError && <Notice message={getErrorMessage(signIn.error)} />}
        <ActionButton label={t('auth.signIn')} isLoading={signIn.isPending} onPress={submitForm} />
        {canRetryUnlock && (
          <ActionButton
            variant="tonal"
            icon="face-recognition"
            label={t('auth.lock.unlockWithBiometrics')}
            isDisabled={signIn.isPending}
            onPress={biometricService.closePasswordFallback}
          />
        )}
        <ForgotPasswordButton />
      </ScrollContent>
    </ScreenBackground>
  );
}
