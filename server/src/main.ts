#!/usr/bin/env node
import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { description, name, version } from '../../package.json';
import { readConfig, settingsSchema } from './config/env';
import { StartupError, startupStep } from './errors';

const STOP_WITHIN_MS = 15_000;

const HELP = `Usage: ${name} [--help] [--version]

${description}: serves the API and the browser app.

Settings come from the environment, or from a .env file in the current folder:

${Object.entries(settingsSchema.shape)
  .map(([setting, schema]) => `  ${setting.padEnd(17)}${schema.description}`)
  .join('\n')}`;

async function serve(): Promise<void> {
  dotenv.config({ quiet: true });
  const config = readConfig(process.env);
  console.log(config.DATABASE_URL ? 'Connecting to PostgreSQL...' : `Opening the database in ${config.DATA_DIR}...`);

  const starting = import('./server').then(({ startServer }) => startServer(config));
  // Listening from the start means that a signal never cuts the making of the database short.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), STOP_WITHIN_MS);
      void starting.then((server) => server.close()).then(() => process.exit());
    });
  }

  const { url } = await starting;
  if (!config.SMTP_URL) console.log('No SMTP_URL is set, so sign-in codes are printed here.');
  console.log(`Group Cycling Voice is ready at ${url}`);
}

try {
  const { values } = await startupStep('See --help', () =>
    parseArgs({ options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } } }),
  );
  if (values.help) console.log(HELP);
  else if (values.version) console.log(version);
  else await serve();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
