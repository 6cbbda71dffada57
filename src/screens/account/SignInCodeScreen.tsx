import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { AccountSwitchPrompt } from '../../components/account/AccountSwitchPrompt';
import { CodeField } from '../../components/account/CodeField';
import { RequestError } from '../../components/account/RequestError';
import { ResendButton } from '../../components/account/ResendButton';
import { SignInLayout } from '../../components/account/SignInLayout';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CODE_LENGTH } from '../../domain/sync/signInInput';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { getI18n } from '../../i18n/getI18n';
import type { RootParams } from '../../navigation/types';
import { hasErrorCode } from '../../services/BackendService';
import { toastShown } from '../../store/toastSlice';
import { useCodeSignIn } from '../../hooks/useCodeSignIn';

type Props = NativeStackScreenProps<RootParams, 'SignInCode'>;

export function SignInCodeScreen({ route }: Props): ReactElement {
  const { email } = route.params;
  const { t, language } = useLocalizer();
  const { backend, clock } = useServices();
  const dispatch = useAppDispatch();
  const signIn = useCodeSignIn(email);
  const request = useAccountRequest();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(() => clock.getNowMs());

  function submitCode(value: string): void {
    request.runRequest(() =>
      signIn.verifyCode(value).catch(error => {
        // After any other failure, the same code is worth another try.
        if (hasErrorCode(error, 'invalid_code')) {
          setCode('');
        }
        throw error;
      }),
    );
  }

  function handleChange(value: string): void {
    if (request.isBusy || value === code) {
      return;
    }
    setCode(value);
    request.clearError();
    if (value.length === CODE_LENGTH) {
      submitCode(value);
    }
  }

  async function resendCode(): Promise<void> {
    await backend.requestCode(email);
    setCode('');
    setSentAtMs(clock.getNowMs());
    dispatch(toastShown({ messageKey: 'signIn.codeResent' }));
  }

  const body = (
    <Trans
      t={t}
      i18n={getI18n(language)}
      i18nKey="signIn.codeBody"
      values={{ email }}
      components={{ emphasis: <AppText variant="bodyMedium" /> }}
    />
  );
  return (
    <SignInLayout icon={Mail} title={t('signIn.codeTitle')} body={body}>
      <CodeField
        code={code}
        onChange={handleChange}
        isInvalid={hasErrorCode(request.error, 'invalid_code')}
      />
      <RequestError message={request.errorMessage} />
      <Button
        label={t('signIn.submit')}
        onPress={() => submitCode(code)}
        isDisabled={code.length < CODE_LENGTH}
        isBusy={request.isBusy}
      />
      <ResendButton
        sentAtMs={sentAtMs}
        onPress={() => request.runRequest(resendCode)}
        isDisabled={request.isBusy}
      />
      <AccountSwitchPrompt
        isVisible={signIn.isSwitchPending}
        email={email}
        onConfirm={signIn.confirmSwitch}
        onCancel={signIn.cancelSwitch}
      />
    </SignInLayout>
  );
}
