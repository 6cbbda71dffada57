// The entry of the script that the macOS app runs in JavaScriptCore, which has
// ECMAScript and Intl only: no timers, no fetch and no DOM.
import { MINUTE_MS } from '../domain/time/units';
import type { SignInState } from './buildPanel';
import { createAccount } from './createAccount';
import { createPresenter, readDevice } from './createPresenter';
import { createScheduleSource } from './createScheduleSource';
import { submitSignInForm } from './submitSignInForm';
import type { MenuBarCommands, MenuBarHost } from './types';

const FETCH_INTERVAL_MS = 30 * MINUTE_MS;

export function createMenuBar(host: MenuBarHost): MenuBarCommands {
  const scheduleSource = createScheduleSource(host);
  const account = createAccount(host);
  const present = createPresenter(host, scheduleSource, account);
  let signInState: SignInState = {};
  let fetchedAtMs = -Infinity;

  function setSignInState(state: SignInState): void {
    signInState = state;
    present(state);
  }

  async function refreshSettings(): Promise<void> {
    const isSessionValid = await account.fetchSettings();
    setSignInState(isSessionValid ? signInState : { error: 'sessionEnded' });
  }

  async function refresh(): Promise<void> {
    present(signInState);
    const { nowMs } = readDevice(host);
    if (Math.abs(nowMs - fetchedAtMs) < FETCH_INTERVAL_MS) {
      return;
    }
    fetchedAtMs = nowMs;
    const hasResponse = await scheduleSource.fetchBundle();
    if (hasResponse) {
      await refreshSettings();
    } else {
      // At login and after sleep the network is often still down, so the next call retries.
      fetchedAtMs = -Infinity;
    }
  }

  async function submitSignIn(text: string): Promise<void> {
    const { form, isBusy } = signInState;
    if (!form || isBusy) {
      return;
    }
    const busyState = { form, isBusy: true };
    setSignInState(busyState);
    const result = await submitSignInForm(host, form, text);
    if (signInState !== busyState) {
      // The user cancelled while the request was in flight.
      return;
    }
    if (result.kind === 'failed') {
      setSignInState({ form, error: result.error });
    } else if (result.kind === 'codeSent') {
      setSignInState({ form: { step: 'code', email: result.email } });
    } else if (account.signIn(result.email, result.token)) {
      setSignInState({});
      await refreshSettings();
    } else {
      setSignInState({ error: 'tokenNotSaved' });
    }
  }

  return {
    refresh,
    refreshSettings,
    submitSignIn,
    beginSignIn: () => setSignInState({ form: { step: 'email' } }),
    cancelSignIn: () => setSignInState({}),
    async signOut() {
      const revocation = account.signOut();
      setSignInState({});
      await revocation;
    },
  };
}
