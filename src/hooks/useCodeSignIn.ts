import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Credentials } from '../api/types';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';
import { getTabAction } from '../navigation/actions';
import {
  hasOtherAccountData,
  signIn,
  type LocalDataPolicy,
} from '../store/sync/signIn';

type CodeSignIn = {
  /** Signs in, unless the user must first confirm an account switch. */
  verifyCode(code: string): Promise<void>;
  isSwitchPending: boolean;
  confirmSwitch(policy: LocalDataPolicy): Promise<void>;
  cancelSwitch(): void;
};

export function useCodeSignIn(email: string): CodeSignIn {
  const { backend } = useServices();
  const store = useAppStore();
  const navigation = useNavigation();
  const [pendingCredentials, setPendingCredentials] = useState<Credentials>();

  function closeSignIn(): void {
    setPendingCredentials(undefined);
    if (navigation.isFocused()) {
      navigation.dispatch(getTabAction('Settings'));
    }
  }

  return {
    isSwitchPending: pendingCredentials !== undefined,
    async verifyCode(code) {
      const credentials = await backend.verifyCode(email, code);
      if (hasOtherAccountData(store.getState(), credentials.accountId)) {
        Keyboard.dismiss();
        setPendingCredentials(credentials);
        return;
      }
      await store.dispatch(signIn(email, credentials, 'merge'));
      closeSignIn();
    },
    async confirmSwitch(policy) {
      if (pendingCredentials) {
        await store.dispatch(signIn(email, pendingCredentials, policy));
        closeSignIn();
      }
    },
    cancelSwitch() {
      if (pendingCredentials) {
        // The token was never stored, and expires on the server if this fails.
        backend.revokeToken(pendingCredentials.token).catch(() => {});
        closeSignIn();
      }
    },
  };
}
