import type { Localizer } from '../i18n/createLocalizer';
import type { SignInError, SignInForm } from './submitSignInForm';
import type { MenuBarPanel } from './types';

export type SignInState = {
  form?: SignInForm;
  isBusy?: boolean;
  error?: SignInError;
};

const ERROR_KEYS = {
  invalidEmail: 'accountErrors.invalidEmail',
  invalidCode: 'menuBar.invalidCode',
  rateLimited: 'menuBar.rateLimited',
  unreachable: 'accountErrors.unreachable',
  tokenNotSaved: 'menuBar.tokenNotSaved',
  sessionEnded: 'account.expired',
} as const;

export function buildPanel(
  { t }: Localizer,
  { form, isBusy = false, error }: SignInState,
  email: string | undefined,
): MenuBarPanel {
  return {
    labels: {
      options: t('menuBar.options'),
      openAtLogin: t('menuBar.openAtLogin'),
      quit: t('menuBar.quit'),
      signIn: t('signIn.submit'),
      signOut: t('account.signOut'),
      cancel: t('common.cancel'),
    },
    email,
    form: form && {
      step: form.step,
      isBusy,
      ...(form.step === 'email'
        ? {
            prompt: t('menuBar.emailPrompt'),
            fieldLabel: t('signIn.emailLabel'),
            submitLabel: t('signIn.sendCode'),
          }
        : {
            prompt: t('menuBar.codePrompt', { email: form.email }),
            fieldLabel: t('signIn.codeLabel'),
            submitLabel: t('signIn.submit'),
          }),
    },
    error: error && t(ERROR_KEYS[error]),
  };
}
