import { z } from 'zod';

const DEV_SERVER_PORT = 3000;

const expoConfigSchema = z.object({
  slug: z.string(),
  version: z.string(),
  /** The host and port of Metro. Present only while a development build runs from it. */
  hostUri: z.string().optional(),
  extra: z.object({ serverUrl: z.string().optional(), sentryDsn: z.string().optional() }).default({}),
});

interface BuildSettings {
  serverUrl: string;
  sentryDsn: string | undefined;
  release: string;
}

/** The dev server runs on the same computer as Metro. */
function getDevServerUrl(hostUri: string | undefined): string {
  if (hostUri === undefined) {
    throw new Error('SERVER_URL must be set in the environment of a release build');
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEV_SERVER_PORT}`;
}

/** `expoConfig` is the result of app.config.ts, which has already checked that `serverUrl` uses HTTPS. */
export function parseBuildSettings(expoConfig: unknown): BuildSettings {
  const { slug, version, hostUri, extra } = expoConfigSchema.parse(expoConfig);
  return {
    serverUrl: extra.serverUrl ?? getDevServerUrl(hostUri),
    sentryDsn: extra.sentryDsn,
    release: `${slug}@${version}`,
  };
}
