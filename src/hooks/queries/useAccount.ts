import type { UseMutationResult } from '@tanstack/react-query';
import { accountService } from '@api/services/accountService';
import type { AccountUpdate, Couple, User } from '@api/types';
import { CoupleContext, UserContext } from '@context/AccountContext';
import { useRequiredContext } from '@context/useRequiredContext';
import { useAccountMutation } from './useAccountMutation';

export function useUser(): User {
  return useRequiredContext(UserContext);
}

export function useCouple(): Couple {
  return useRequiredContext(CoupleContext);
}

export function useUpdateAccount(): UseMutationResult<User, Error, AccountUpdate> {
  return useAccountMutation(
    (apiClient, update: AccountUpdate) => accountService.updateAccount(apiClient, update),
    (user) => ({ user }),
  );
}
