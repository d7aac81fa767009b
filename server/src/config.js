import { cleanEnv, str } from 'envalid';
import {
  createIntegerValidator,
  ecPrivateKey,
  emailAddress,
  httpUrl,
  mailbox,
  postgresUrl,
  smtpUrl,
  trustedProxies,
} from './configValidators.js';

const OPTIONAL = { default: undefined };

// Each group is a feature that is off until all of its variables are set.
const VARIABLE_GROUPS = [
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['ANDROID_PACKAGE', 'ANDROID_CERTIFICATE_SHA256'],
  ['AI_BASE_URL', 'AI_MODEL'],
];

function listGroupProblems(isSet) {
  return VARIABLE_GROUPS.flatMap((names) => {
    const setName = names.find(isSet);
    const missingNames = setName ? names.filter((name) => !isSet(name)) : [];
    return missingNames.map((name) => `${name} is required when ${setName} is set`);
  });
}

function throwProblems({ errors, env }) {
  const problems = Object.entries(errors).map(([name, error]) =>
    error.name === 'EnvMissingError' ? `${name} is required` : `${name}: ${error.message}`,
  );
  problems.push(...listGroupProblems((name) => env[name] || errors[name]));
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

/** An empty value counts as unset, since that is how an environment file leaves one out. */
function readVariables(environment, validators) {
  const setEntries = Object.entries(environment).filter(([, value]) => value !== '');
  return cleanEnv(Object.fromEntries(setEntries), validators, { reporter: throwProblems });
}

export function readDatabaseUrl(environment) {
  return readVariables(environment, { DATABASE_URL: postgresUrl() }).DATABASE_URL;
}

/** Returns the settings, or throws an error with one line per problem. */
export function readConfig(environment) {
  const variables = readVariables(environment, {
    DATABASE_URL: postgresUrl(),
    DATABASE_POOL_SIZE: createIntegerValidator(2, 100)({ default: 10 }),
    HOST: str(OPTIONAL),
    PORT: createIntegerValidator(0, 65_535)({ default: 3000 }),
    PUBLIC_URL: httpUrl(),
    TRUST_PROXY: trustedProxies({ default: 'loopback' }),
    LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
    SMTP_URL: smtpUrl(),
    MAIL_FROM: mailbox(),
    CONTACT_EMAIL: emailAddress(OPTIONAL),
    MEDIA_DIRECTORY: str(),
    OCR_WORKER_COUNT: createIntegerValidator(1, 32)({ default: 1 }),
    APPLE_CLIENT_ID: str(OPTIONAL),
    APPLE_TEAM_ID: str(OPTIONAL),
    APPLE_KEY_ID: str(OPTIONAL),
    APPLE_PRIVATE_KEY: ecPrivateKey(OPTIONAL),
    APPLE_BASE_URL: httpUrl({ default: 'https://appleid.apple.com' }),
    GOOGLE_CLIENT_ID: str(OPTIONAL),
    GOOGLE_KEYS_URL: httpUrl({ default: 'https://www.googleapis.com/oauth2/v3/certs' }),
    IOS_APP_ID: str(OPTIONAL),
    ANDROID_PACKAGE: str(OPTIONAL),
    ANDROID_CERTIFICATE_SHA256: str(OPTIONAL),
    AI_BASE_URL: httpUrl(OPTIONAL),
    AI_MODEL: str(OPTIONAL),
    AI_API_KEY: str(OPTIONAL),
  });

  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    contactEmail: variables.CONTACT_EMAIL,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    ocrWorkerCount: variables.OCR_WORKER_COUNT,
    apple: variables.APPLE_CLIENT_ID && {
      clientId: variables.APPLE_CLIENT_ID,
      teamId: variables.APPLE_TEAM_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: variables.APPLE_PRIVATE_KEY,
      baseUrl: variables.APPLE_BASE_URL,
    },
    google: variables.GOOGLE_CLIENT_ID && {
      clientId: variables.GOOGLE_CLIENT_ID,
      keysUrl: variables.GOOGLE_KEYS_URL,
    },
    iosAppId: variables.IOS_APP_ID,
    androidApp: variables.ANDROID_PACKAGE && {
      packageName: variables.ANDROID_PACKAGE,
      certificateSha256: variables.ANDROID_CERTIFICATE_SHA256,
    },
    ai: variables.AI_BASE_URL && {
      baseUrl: variables.AI_BASE_URL,
      model: variables.AI_MODEL,
      apiKey: variables.AI_API_KEY,
    },
  };
}
