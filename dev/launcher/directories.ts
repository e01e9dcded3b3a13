import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Ignored by Git. Holds the server binary and the development server's files. */
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data');
