import { useState } from 'react';
import { updateBundle } from '../store/schedule/updateBundle';
import { toastShown } from '../store/toastSlice';
import { useAppDispatch } from './useAppStore';

/** Checks for a newer schedule at the user's request, and reports the result. */
export function useBundleUpdate(): {
  isUpdating: boolean;
  checkForUpdate(): Promise<void>;
} {
  const dispatch = useAppDispatch();
  const [isUpdating, setIsUpdating] = useState(false);

  async function checkForUpdate(): Promise<void> {
    setIsUpdating(true);
    const result = await dispatch(updateBundle());
    setIsUpdating(false);
    dispatch(toastShown({ messageKey: `markets.${result}` }));
  }

  return { isUpdating, checkForUpdate };
}
