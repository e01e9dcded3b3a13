import { z } from 'zod';

const MIN_PASSWORD_BYTES = 8;
// bcrypt reads no further.
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 80;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_BYTES} characters.`;

function countUtf8Bytes(text: string): number {
    return new TextEncoder().encode(text).length;
}

export const emailSchema = z
    .string()
    .trim()
    .min(1, 'Enter your email address.')
    .pipe(z.email('That doesn’t look like an email address.').max(MAX_EMAIL_LENGTH, 'That address is too long.'));

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
    .string()
    .refine(
        (password) => countUtf8Bytes(password) >= MIN_PASSWORD_BYTES,
        `Use at least ${MIN_PASSWORD_BYTES} characters.`,
    )
    .refine((password) => countUtf8Bytes(password) <= MAX_PASSWORD_BYTES, 'That password is too long.');

export const displayNameSchema = z
    .string()
    .trim()
    .min(1, 'Enter the name that others will see.')
    .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);

export const mailedCodeSchema = z
    .string()
    .transform((code) => code.replace(/\s/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the six digits from the email.'));
