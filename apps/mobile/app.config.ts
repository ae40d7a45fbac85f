import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext } from 'expo/config';
import { z } from 'zod';

const environmentSchema = z.object({
  // Release builds of both platforms refuse cleartext HTTP.
  EXPO_PUBLIC_API_URL: z.url({
    protocol: /^https$/,
    error: ({ input }) => `EXPO_PUBLIC_API_URL=${input} must be the API's https:// URL`,
  }),
});

/** Fails a release build whose environment is incomplete. The configuration itself is in app.json. */
export default function validateConfig({ config, projectRoot }: ConfigContext) {
  const environmentFilePath = path.resolve(projectRoot, '../../.env');
  if (existsSync(environmentFilePath)) {
    process.loadEnvFile(environmentFilePath);
  }

  const { error } = environmentSchema.safeParse(process.env);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return config;
}
