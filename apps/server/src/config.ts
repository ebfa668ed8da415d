import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const positiveIntegerSchema = z.coerce.number().pipe(z.int32().positive());
const listSchema = z.string().transform((list) => list.split(',').map((element) => element.trim()));

const originSchema = httpUrlSchema
  .transform((url) => new URL(url))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin without a path, such as https://example.com')
  .transform((url) => url.origin);

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints as 32 colon-separated bytes');

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be set to postgres://USER:PASSWORD@HOST:PORT/NAME',
    }),
    HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name').default('127.0.0.1'),
    PORT: z.coerce.number().pipe(z.int().min(0).max(65_535)).default(3000),
    PUBLIC_URL: originSchema.optional(),
    TRUST_PROXY: listSchema.pipe(z.array(proxyAddressSchema)).optional(),
    RATE_LIMIT_IDENTITIES_PER_HOUR: positiveIntegerSchema.default(300),
    RATE_LIMIT_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$/, 'must be TEAM_ID.BUNDLE_ID')
      .optional(),
    ANDROID_PACKAGE_NAME: z
      .string()
      .regex(/^[A-Za-z]\w*(\.[A-Za-z]\w*)+$/, 'must be a package name, such as com.example.app')
      .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)).optional(),
    APP_STORE_URL: httpUrlSchema.optional(),
    PLAY_STORE_URL: httpUrlSchema.optional(),
  })
  .refine(
    (config) => (config.ANDROID_PACKAGE_NAME === undefined) === (config.ANDROID_CERTIFICATE_FINGERPRINTS === undefined),
    'ANDROID_PACKAGE_NAME and ANDROID_CERTIFICATE_FINGERPRINTS must be set together',
  );

export type Config = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. The error names each invalid variable but not its value, which can be secret. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
