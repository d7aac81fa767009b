import { fileURLToPath } from 'node:url';
import { createApp } from '../src/app.js';
import { readConfig } from '../src/config.js';
import { applyMigrations } from '../src/database/migrations.js';
import { createDependencies } from '../src/dependencies.js';
import { serveUntilSignal } from '../src/server.js';
import { allowCrossOrigin } from './allowCrossOrigin.js';
import { prepareDatabase } from './prepareDatabase.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { startSmtpSink } from './smtpSink.js';

const databaseUrl = await prepareDatabase();
await applyMigrations(databaseUrl);

const smtpSink = await startSmtpSink((mail) =>
  console.log(`\nMail to ${mail.to.text}: ${mail.subject}\n${mail.text}`),
);
const config = readConfig({
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
  SMTP_URL: smtpSink.url,
  MAIL_FROM: 'Mahalla <mail@mahalla.example>',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL: databaseUrl,
});
const dependencies = createDependencies(config);
await seedDatabase(dependencies);

console.log(`API on ${config.publicUrl}`);
console.log(
  'Sample logins: member@, owner@ and moderator@mahalla.example. Codes are printed here.',
);
await serveUntilSignal(allowCrossOrigin(createApp(dependencies)), dependencies);
await smtpSink.close();
