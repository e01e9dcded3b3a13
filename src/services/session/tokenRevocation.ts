import { createApiClient } from '../../api/ApiClient';
import { getErrorCode } from '../../sync/syncErrors';
import type { AccountConfig } from '../account/accountStorage';
import { loadPendingRevocations, updatePendingRevocations } from './storedSession';

/** Revokes the tokens of earlier sign-outs. One that cannot be revoked now stays for the next start or sign-in. */
export async function revokePendingTokens({ services, apiUrl }: AccountConfig): Promise<void> {
    for (const token of await loadPendingRevocations(services.secureStorage)) {
        const isRevoked = await createApiClient({ apiUrl, getToken: () => token })
            .logOut()
            .then(
                () => true,
                (error: unknown) => getErrorCode(error) === 'unauthorized',
            );
        if (isRevoked) {
            await updatePendingRevocations(services.secureStorage, (tokens) =>
                tokens.filter((other) => other !== token),
            );
        }
    }
}
