import path from 'node:path';
import { z } from 'zod';

const MIN_TOKEN_SECRET_LENGTH = 32;
const PORT_REQUIREMENT = 'must be an integer from 0 to 65535';

const requiredTextSchema = z.string('is not set');
const addressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a comma-separated list of IP addresses or CIDR ranges',
);

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  TOKEN_SECRET: requiredTextSchema.min(
    MIN_TOKEN_SECRET_LENGTH,
    `must have at least ${MIN_TOKEN_SECRET_LENGTH} characters`,
  ),
  MEDIA_DIRECTORY: requiredTextSchema.transform(directory => path.resolve(directory)),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_REQUIREMENT)
    .int(PORT_REQUIREMENT)
    .min(0, PORT_REQUIREMENT)
    .max(65_535, PORT_REQUIREMENT)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(text => text.split(',').map(address => address.trim()))
    .pipe(z.array(addressSchema))
    .optional(),
});

/** A blank variable is unset. The error names each invalid variable, but no value, which can be secret. */
export function readConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const causes = result.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`);
    throw new Error(causes.join('\n'));
  }
  return result.data;
}
