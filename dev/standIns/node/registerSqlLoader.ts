import { readFileSync } from 'node:fs';

// Babel inlines the .sql migrations for Metro and Jest. A script that tsx runs imports this module first instead.
require.extensions['.sql'] = (sqlModule, filePath) => {
    sqlModule.exports = readFileSync(filePath, 'utf8');
};
