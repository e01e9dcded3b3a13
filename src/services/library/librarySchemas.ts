import { z } from 'zod';

// The server enforces the same limits.
const MAX_FOLDER_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 500;
const MAX_TAG_LENGTH = 100;
const MAX_TAG_COUNT = 100;

export const folderNameSchema = z
    .string()
    .trim()
    .min(1, 'Give the folder a name.')
    .max(MAX_FOLDER_NAME_LENGTH, `Use ${MAX_FOLDER_NAME_LENGTH} characters or fewer.`);

export const scoreTitleSchema = z
    .string()
    .trim()
    .min(1, 'Give the score a title.')
    .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`);

function splitTags(text: string): string[] {
    const tags = text.split(/[,，、]/).map((tag) => tag.trim());
    const tagsByLowerCase = new Map(tags.filter((tag) => tag !== '').map((tag) => [tag.toLowerCase(), tag]));
    return [...tagsByLowerCase.values()];
}

/** `tags` is entered as comma-separated text and parsed into a list without duplicates. */
export const scoreMetadataSchema = z.object({
    title: scoreTitleSchema,
    composer: z.string().trim().max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`),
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
