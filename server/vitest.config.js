import path from 'node:path';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  root: path.dirname(import.meta.dirname),
  test: {
    include: [
      'server/{src,test}/**/*.test.ts',
      'test/integration/**/*.test.ts',
    ],
    // Each file opens several connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
