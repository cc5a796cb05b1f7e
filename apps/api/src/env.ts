import proxyAddr from 'proxy-addr';
import { z } from 'zod';

const commaListSchema = z
  .string()
  .default('')
  .transform((value) =>
    value
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

function isProxyList(addresses: string[]): boolean {
  try {
    proxyAddr.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

function isOriginList(origins: string[]): boolean {
  return origins.every((origin) => URL.canParse(origin) && new URL(origin).origin === origin);
}

const settingsSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an e-mail address'),
  AUTH_SECRET: z.string('is required').min(32, 'must be at least 32 characters'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  READS_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  TRUSTED_PROXIES: commaListSchema.refine(isProxyList, 'must list IP addresses or CIDR ranges'),
  ALLOWED_ORIGINS: commaListSchema.refine(
    isOriginList,
    'must list origins such as https://example.com, with no path or trailing slash',
  ),
  OPERATOR_NAME: z.string().default('Salpim'),
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function parseSettings(env: Record<string, string | undefined>): Settings {
  const entries = Object.entries(env).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(`Invalid settings:\n${problems.join('\n')}`);
}
