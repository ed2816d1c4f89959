import path from 'node:path';

// This module is directly in src/ so that the path also holds for its bundle in dist/.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../drizzle/migrations');
