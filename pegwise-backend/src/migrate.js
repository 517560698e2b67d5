import { createLogger } from './config/createLogger.js';
import { readConfig } from './config/readConfig.js';
import { migrateDatabase } from './repository/migrateDatabase.js';

const { databaseUrl, logLevel } = readConfig(process.env);
await migrateDatabase(databaseUrl, createLogger(logLevel));
