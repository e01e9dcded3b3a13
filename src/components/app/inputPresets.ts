import { NEW_PASSWORD_HINT } from '../../services/session/credentialSchemas';

// The keypad and autofill settings of the fields that several account forms share.

export const EMAIL_INPUT = {
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'email',
    placeholder: 'you@example.com',
} as const;

export const CURRENT_PASSWORD_INPUT = { isPassword: true, autoComplete: 'current-password' } as const;

export const NEW_PASSWORD_INPUT = { isPassword: true, autoComplete: 'new-password', hint: NEW_PASSWORD_HINT } as const;

export const CODE_INPUT = {
    keyboardType: 'number-pad',
    autoComplete: 'one-time-code',
    placeholder: '6 digits',
} as const;
