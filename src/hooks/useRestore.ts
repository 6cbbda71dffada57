import { useState } from 'react';
import { useAppDispatch } from './useAppStore';
import { useLocalizer } from './useLocalizer';
import { restorePurchases } from '../store/entitlement/purchases';

type RestoreControl = {
  label: string;
  isRestoring: boolean;
  startRestore(): Promise<void>;
};

export function useRestore(): RestoreControl {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);
  return {
    label: t(isRestoring ? 'billing.restoring' : 'billing.restore'),
    isRestoring,
    async startRestore() {
      setIsRestoring(true);
      await dispatch(restorePurchases());
      setIsRestoring(false);
    },
  };
}
