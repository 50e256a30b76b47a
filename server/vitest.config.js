import path from 'node:path';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  root: path.dirname(import.meta.dirname),
  test: {
    projects: [
      {
        extends: true,
        // Files that share a worker load the framework once.
        test: {
          name: 'server',
          include: ['server/{src,test}/**/*.test.ts'],
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['test/integration/**/*.test.ts'],
          setupFiles: 'test/integration/support/setup.ts',
        },
      },
    ],
    // Each file opens several connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
