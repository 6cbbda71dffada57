import { useState } from 'react';
import type { PlanId } from '../domain/entitlement/entitlement';
import { useAppDispatch } from './useAppStore';
import {
  purchasePlan,
  type PurchaseResult,
} from '../store/entitlement/purchases';

export type PurchaseStatus = 'idle' | 'purchasing' | PurchaseResult;

export type PurchaseState = {
  status: PurchaseStatus;
  startPurchase(planId: PlanId): Promise<void>;
};

export function usePurchase(): PurchaseState {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<PurchaseStatus>('idle');
  return {
    status,
    async startPurchase(planId) {
      setStatus('purchasing');
      setStatus(await dispatch(purchasePlan(planId)));
    },
  };
}
