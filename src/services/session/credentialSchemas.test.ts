import { emailSchema, mailedCodeSchema, newPasswordSchema } from './credentialSchemas';

test('trims the space that a keyboard adds after an address', () => {
    expect(emailSchema.parse('alto@example.com ')).toBe('alto@example.com');
});

test('accepts a password of 72 bytes', () => {
    expect(newPasswordSchema.safeParse('é'.repeat(36)).success).toBe(true);
});

test('measures the password limit in bytes, not characters', () => {
    expect(newPasswordSchema.safeParse('é'.repeat(37)).success).toBe(false);
});

test('removes spaces from a pasted code', () => {
    expect(mailedCodeSchema.parse(' 123 456 ')).toBe('123456');
});
