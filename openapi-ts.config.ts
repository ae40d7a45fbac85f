import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './apps/server/openapi.json',
  output: './apps/mobile/src/data/api/generated',
  plugins: ['@hey-api/typescript', 'zod'],
});
