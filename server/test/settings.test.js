import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';

test('with no settings the server is private to this machine and uses no outside service', () => {
  const config = readConfig({ SMTP_URL: '', PORT: ' ' });
  assert.equal(config.publicUrl, 'http://127.0.0.1:3000');
  assert.equal(config.dataDir, path.resolve('data'));
  assert.equal(config.trustProxy, false);
  for (const key of ['smtpUrl', 'databaseUrl', 'geocoderUrl', 's3']) assert.equal(config[key], null);
});

test('settings are read as people type them', () => {
  const config = readConfig({ PORT: ' 8080 ', PUBLIC_URL: 'HTTPS://Proof.Example.com/', LOG_LEVEL: 'DEBUG' });
  assert.deepEqual([config.port, config.publicUrl, config.logLevel], [8080, 'https://proof.example.com', 'debug']);
  assert.deepEqual(readConfig({ TRUST_PROXY: '10.0.0.0/8, loopback' }).trustProxy, ['10.0.0.0/8', 'loopback']);
  assert.equal(readConfig({ HOST: '::1' }).publicUrl, 'http://[::1]:3000');
});

const WRONG = {
  PORT: ['http', '70000', '-1', '80.5'],
  HOST: ['http://localhost', '300.1.1.1'],
  PUBLIC_URL: ['proof.example.com', 'https://example.com/proof', 'ftp://example.com'],
  SMTP_URL: ['mail.example.com:587', 'https://mail.example.com', 'smtp://'],
  MAIL_FROM: ['reports', 'a@example.com, b@example.com'],
  DATABASE_URL: ['mysql://localhost/proof'],
  GEOCODER_URL: ['nominatim'],
  TRUST_PROXY: ['maybe', '10.0.0.0/99'],
  LOG_LEVEL: ['loud'],
  REQUESTS_PER_MINUTE: ['0'],
};

test('a wrong setting is named', () => {
  for (const [name, values] of Object.entries(WRONG)) {
    for (const value of values) assert.throws(() => readConfig({ [name]: value }), new RegExp(`: ${name} must`), value);
  }
});

test('every problem is listed at once, and no value is repeated, since it may hold a password', () => {
  assert.throws(
    () => readConfig({ DATABASE_URL: 'mysql://me:hunter2@db/proof', S3_BUCKET: 'photos' }),
    ({ message }) => {
      assert.deepEqual(message.match(/^\w+/gm), [
        'DATABASE_URL',
        'S3_ENDPOINT',
        'S3_ACCESS_KEY_ID',
        'S3_SECRET_ACCESS_KEY',
      ]);
      return !message.includes('hunter2');
    },
  );
});
