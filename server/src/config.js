import { isIP } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const BUILT_WEB_DIR = fileURLToPath(new URL('../../app/dist', import.meta.url));
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];
const S3_REQUIRED = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** A reason not to start that the operator can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

// A reader gives the setting's value, or undefined when the text is not what `expected` describes.
const text = { read: (value) => value };
const folder = { read: (value) => path.resolve(value) };
const oneOf = (choices) => ({
  expected: `one of ${choices.join(', ')}`,
  read: (value) => choices.find((choice) => choice === value.toLowerCase()),
});
const wholeNumber = (min, max) => ({
  expected: `a whole number from ${min} to ${max}`,
  read: (value) => (/^\d+$/.test(value) && value >= min && value <= max ? Number(value) : undefined),
});
const address = (...schemes) => ({
  expected: `an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
  read: (value) =>
    URL.canParse(value) &&
    !value.endsWith('://') &&
    schemes.some((scheme) => value.toLowerCase().startsWith(`${scheme}://`))
      ? value.replace(/\/+$/, '')
      : undefined,
});
const webAddress = address('https', 'http');
const origin = {
  expected: 'an address with no path, such as https://proof.example.com',
  read: (value) => (webAddress.read(value) && new URL(value).pathname === '/' ? new URL(value).origin : undefined),
};
const hostName = {
  expected: 'an IP address or a host name, such as 127.0.0.1 or 0.0.0.0',
  read: (value) => (isIP(value) || /^[a-z][\w.-]*$/i.test(value) ? value : undefined),
};
const sender = {
  expected: 'one email address, such as reports@example.com or Name <reports@example.com>',
  read: (value) => (/^([^<>\r\n]*<[^\s<>@,]+@[^\s<>@,]+>|[^\s<>@,]+@[^\s<>@,]+)$/.test(value) ? value : undefined),
};
const proxies = {
  expected: 'true, false, a number of proxies, or a list of their addresses such as 127.0.0.1,10.0.0.0/8',
  read(value) {
    // "true" trusts only the nearest proxy: trusting every hop would let a caller choose their own address.
    if (/^(true|false)$/i.test(value)) return /^true$/i.test(value) ? nearest(1) : false;
    if (/^\d+$/.test(value)) return Number(value) > 0 && nearest(Number(value));
    const entries = value.split(',').map((entry) => entry.trim());
    return entries.every(isProxyRange) ? entries : undefined;
  },
};
const nearest = (count) => (_address, hop) => hop < count;

function isProxyRange(entry) {
  const [, ip = '', bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(entry) ?? [];
  return PROXY_RANGE_NAMES.includes(entry) || (isIP(ip) > 0 && bits >= 1 && bits <= (isIP(ip) === 4 ? 32 : 128));
}

/** The address at which a server that listens on `host` and `port` is reached from the same machine. */
export function localAddress(host, port) {
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${isIP(name) === 6 ? `[${name}]` : name}:${port}`;
}

/** Reads every setting, and names each wrong one. Values are never echoed, since they may hold passwords. */
export function readConfig(env) {
  const problems = [];
  function setting(name, { read, expected }, fallback = null) {
    const given = env[name]?.trim();
    const value = given ? read(given) : fallback;
    if (value === undefined) problems.push(`${name} must be ${expected}.`);
    return value;
  }
  function objectStore() {
    const missing = S3_REQUIRED.filter((name) => !env[name]?.trim());
    if (missing.length === S3_REQUIRED.length) return null;
    problems.push(...missing.map((name) => `${name} must be set when the other S3 settings are.`));
    return {
      endpoint: setting('S3_ENDPOINT', webAddress),
      bucket: setting('S3_BUCKET', text),
      accessKeyId: setting('S3_ACCESS_KEY_ID', text),
      secretAccessKey: setting('S3_SECRET_ACCESS_KEY', text),
      region: setting('S3_REGION', text, 'us-east-1'),
    };
  }

  const port = setting('PORT', wholeNumber(0, 65535), 3000);
  const host = setting('HOST', hostName, '127.0.0.1');
  const config = {
    port,
    host,
    dataDir: setting('DATA_DIR', folder, path.resolve('data')),
    webDir: setting('WEB_DIR', folder, BUILT_WEB_DIR),
    // With PORT=0 the address is known only once the server listens.
    publicUrl: setting('PUBLIC_URL', origin, port ? localAddress(host, port) : null),
    smtpUrl: setting('SMTP_URL', address('smtp', 'smtps')),
    mailFrom: setting('MAIL_FROM', sender, 'Proof Service <proof@localhost>'),
    databaseUrl: setting('DATABASE_URL', address('postgres', 'postgresql')),
    geocoderUrl: setting('GEOCODER_URL', webAddress),
    trustProxy: setting('TRUST_PROXY', proxies, false),
    s3: objectStore(),
    logLevel: setting('LOG_LEVEL', oneOf(LOG_LEVELS), 'info'),
    requestsPerMinute: setting('REQUESTS_PER_MINUTE', wholeNumber(60, 1e9), 600_000),
  };
  if (problems.length > 0) throw new StartupError(problems.join('\n'));
  return config;
}
