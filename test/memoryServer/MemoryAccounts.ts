import { randomInt, randomUUID } from 'node:crypto';
import type { ApiSchemas, User } from '../../src/api/schemas';

export class ProblemError extends Error {
    constructor(
        readonly status: number,
        readonly errorCode: ApiSchemas['ErrorCode'],
    ) {
        super(`status=${status} errorCode=${errorCode}`);
    }
}

export interface MemoryAccount {
    user: User;
    password: string;
    /** The code in the last mail to this account. */
    mailedCode: string;
}

function createCode(): string {
    return String(randomInt(100_000, 1_000_000));
}

export class MemoryAccounts {
    private readonly accountsByEmail = new Map<string, MemoryAccount>();
    private readonly accountsByToken = new Map<string, MemoryAccount>();

    listUsers(): User[] {
        return [...this.accountsByEmail.values()].map((account) => account.user);
    }

    findByEmail(email: string): MemoryAccount | undefined {
        return this.accountsByEmail.get(email.trim().toLowerCase());
    }

    findByToken(token: string): MemoryAccount | undefined {
        return this.accountsByToken.get(token);
    }

    signUp({ email, password, displayName }: ApiSchemas['SignUpRequest']): ApiSchemas['Session'] {
        if (this.findByEmail(email)) {
            throw new ProblemError(409, 'email_taken');
        }
        const createdAt = new Date().toISOString();
        const user = {
            id: randomUUID(),
            email: email.trim().toLowerCase(),
            displayName,
            emailVerified: false,
            createdAt,
        };
        this.accountsByEmail.set(user.email, { user, password, mailedCode: createCode() });
        return this.logIn({ email, password });
    }

    logIn({ email, password }: ApiSchemas['LogInRequest']): ApiSchemas['Session'] {
        const account = this.findByEmail(email);
        if (account?.password !== password) {
            throw new ProblemError(401, 'invalid_credentials');
        }
        const token = randomUUID();
        this.accountsByToken.set(token, account);
        return { token, user: account.user };
    }

    logOut(token: string): void {
        this.accountsByToken.delete(token);
    }

    verifyEmail(account: MemoryAccount, verificationCode: string): User {
        if (account.mailedCode !== verificationCode) {
            throw new ProblemError(400, 'invalid_code');
        }
        account.user = { ...account.user, emailVerified: true };
        return account.user;
    }

    /** Revokes every session of the account except `token`. */
    changePassword(account: MemoryAccount, token: string, request: ApiSchemas['ChangePasswordRequest']): void {
        this.revokeSessions(account, request.currentPassword);
        this.accountsByToken.set(token, account);
        account.password = request.newPassword;
    }

    deleteAccount(account: MemoryAccount, password: string): void {
        this.revokeSessions(account, password);
        this.accountsByEmail.delete(account.user.email);
    }

    private revokeSessions(account: MemoryAccount, password: string): void {
        if (account.password !== password) {
            throw new ProblemError(403, 'invalid_credentials');
        }
        for (const [token, owner] of this.accountsByToken) {
            if (owner === account) {
                this.accountsByToken.delete(token);
            }
        }
    }
}
