import { defineConfig } from 'vitest/config';

// The code under test is pure, so test files can share one module graph.
export default defineConfig({ test: { isolate: false, testTimeout: 60_000 } });
