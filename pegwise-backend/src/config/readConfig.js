import { z } from 'zod';

const environmentSchema = z.object({
    DATABASE_URL: z.string({ error: 'DATABASE_URL must be the address of a PostgreSQL database' }).min(1),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    SUBMISSIONS_PER_MINUTE: z.coerce.number().int().positive().default(10),
    REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
    ATTEMPT_TIMEOUT_SECONDS: z.coerce.number().int().positive().default(40),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export function readConfig(environment) {
    const { data, error } = environmentSchema.safeParse(environment);
    if (error) {
        throw new Error(`The environment is invalid (see .env.example):\n${z.prettifyError(error)}`);
    }
    return {
        databaseUrl: data.DATABASE_URL,
        host: data.HOST,
        port: data.PORT,
        trustedProxyCount: data.TRUSTED_PROXY_COUNT,
        submissionsPerMinute: data.SUBMISSIONS_PER_MINUTE,
        requestsPerMinute: data.REQUESTS_PER_MINUTE,
        attemptTimeoutSeconds: data.ATTEMPT_TIMEOUT_SECONDS,
        logLevel: data.LOG_LEVEL,
    };
}
