import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Account } from '../services/account/Account';
import { useAccount } from './useAccount';

/** Runs a service function on the account. Its change events refresh the affected queries. */
export function useLocalMutation<Input = void, Output = void>(
    mutate: (account: Account, input: Input) => Output | Promise<Output>,
): UseMutationResult<Output, Error, Input> {
    const account = useAccount();
    return useMutation({ mutationFn: async (input: Input): Promise<Output> => mutate(account, input) });
}
