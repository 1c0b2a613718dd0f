import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';

export function useLicenceBranchId(): string | undefined {
  return useStore(useAppModel().planner.licence, (licence) => licence?.branchFederationId);
}
