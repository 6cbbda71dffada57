import { useState } from 'react';
import { requestNotificationPermission } from '../store/notifications/replanNotifications';
import { useAppDispatch, useAppSelector } from './useAppStore';

export type PermissionPromptState = {
  isVisible: boolean;
  /** Runs `action` at once, or after the prompt, whatever the answer is. */
  runAfterPrompt(action: () => void): void;
  allow(): void;
  decline(): void;
};

/** Render `PermissionPrompt` with the result. */
export function usePermissionPrompt(): PermissionPromptState {
  const dispatch = useAppDispatch();
  const shouldPrompt = useAppSelector(
    state =>
      state.notifications.permissions?.status !== 'granted' &&
      !state.preferences.hasRequestedPermission,
  );
  const [deferred, setDeferred] = useState<{ action: () => void }>();

  function runDeferredAction(): void {
    setDeferred(undefined);
    deferred?.action();
  }

  return {
    isVisible: deferred !== undefined,
    runAfterPrompt: action =>
      shouldPrompt ? setDeferred({ action }) : action(),
    allow() {
      runDeferredAction();
      dispatch(requestNotificationPermission());
    },
    decline: runDeferredAction,
  };
}
