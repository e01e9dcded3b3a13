import { z } from 'zod';

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Trimmed text that is required. `noun` names what is being named, such as "folder". */
export function createNameSchema(noun: string, maxLength: number): z.ZodString {
    return createTextSchema(maxLength).min(1, `Give the ${noun} a name.`);
}
