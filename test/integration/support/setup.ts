import {vi} from 'vitest';

// Vitest cannot load Skia, and no integration test imports a file.
vi.mock('../../../src/services/import', () => ({}));
