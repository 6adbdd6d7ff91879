import { z } from 'zod';

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const hint = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, hint)
    .transform(Number)
    .pipe(z.number(hint).min(min, hint).max(max, hint));
}

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const networks = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .pipe(z.array(network));

const settingsSchema = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(60),
  TRUST_PROXY: z
    .union([z.stringbool(), networks], "must be true, false or the proxies' IP addresses or ranges")
    .default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Reads the settings from environment variables. An empty one counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.keys(settingsSchema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'),
  );
}
