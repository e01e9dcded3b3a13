import { z } from 'zod';
import { createNameSchema, createTextSchema } from '../textSchemas';

// The server enforces the same limits.
const MAX_FOLDER_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 500;
const MAX_TAG_LENGTH = 100;
const MAX_TAG_COUNT = 100;

export const folderNameSchema = createNameSchema('folder', MAX_FOLDER_NAME_LENGTH);

export const scoreTitleSchema = createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give the score a title.');

function splitTags(text: string): string[] {
    const tags = text.split(/[,，、]/).map((tag) => tag.trim());
    const tagsByLowerCase = new Map(tags.filter((tag) => tag !== '').map((tag) => [tag.toLowerCase(), tag]));
    return [...tagsByLowerCase.values()];
}

/** `tags` is entered as comma-separated text and parsed into a list without duplicates. */
export const scoreMetadataSchema = z.object({
    title: scoreTitleSchema,
    composer: createTextSchema(MAX_TITLE_LENGTH),
    tags: z
        .string()
        .transform(splitTags)
        .refine((tags) => tags.length <= MAX_TAG_COUNT, `Use ${MAX_TAG_COUNT} tags or fewer.`)
        .refine(
            (tags) => tags.every((tag) => tag.length <= MAX_TAG_LENGTH),
            `Keep each tag to ${MAX_TAG_LENGTH} characters or fewer.`,
        ),
});

export type ScoreMetadataInput = z.input<typeof scoreMetadataSchema>;
export type ScoreMetadata = z.output<typeof scoreMetadataSchema>;
