import path from 'node:path';

// This file and its bundles are all one level below the package's directory.
const PACKAGE_DIRECTORY = path.dirname(import.meta.dirname);

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');
export const VIEWS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'views');
