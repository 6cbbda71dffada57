import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { EmailField } from '../../components/account/EmailField';
import { RequestError } from '../../components/account/RequestError';
import { SignInLayout } from '../../components/account/SignInLayout';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { Button } from '../../components/common/Button';
import { TextButton } from '../../components/common/TextButton';
import { normalizeEmail } from '../../domain/sync/signInInput';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import type { RootParams } from '../../navigation/types';
import { hasErrorCode } from '../../services/BackendService';

type Props = NativeStackScreenProps<RootParams, 'SignIn'>;

export function SignInScreen({ navigation }: Props): ReactElement {
  const { t } = useLocalizer();
  const { backend } = useServices();
  const expiredEmail = useAppSelector(state => state.account.session?.email);
  const [text, setText] = useState(expiredEmail ?? '');
  const request = useAccountRequest();
  const email = normalizeEmail(text);

  function handleChange(value: string): void {
    setText(value);
    request.clearError();
  }

  function openCodeScreen(): void {
    // The user may have gone back during the request.
    if (navigation.isFocused()) {
      navigation.navigate('SignInCode', { email });
    }
  }

  function sendCode(): void {
    request.runRequest(() => backend.requestCode(email).then(openCodeScreen));
  }

  return (
    <SignInLayout
      icon={RefreshCw}
      title={t('signIn.emailTitle')}
      body={t('signIn.emailBody')}
    >
      <EmailField
        value={text}
        onChange={handleChange}
        onSubmit={sendCode}
        isInvalid={hasErrorCode(request.error, 'invalid_request')}
      />
      <RequestError message={request.errorMessage} />
      <Button
        label={t('signIn.sendCode')}
        onPress={sendCode}
        isDisabled={email === ''}
        isBusy={request.isBusy}
      />
      {hasErrorCode(request.error, 'rate_limited') && (
        <TextButton label={t('signIn.hasCode')} onPress={openCodeScreen} />
      )}
    </SignInLayout>
  );
}
