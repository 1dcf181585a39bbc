import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { findBrowser } from '../../scripts/lib/findBrowser.js';
import { drawScene } from './scene.js';

const QUIET_FLAGS = [
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Chromium with a picture (a path or a buffer) as its camera. */
export async function launchBrowser({ camera = drawScene(), args = [] } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'proof-camera-'));
  // One JPEG is a whole Motion JPEG film.
  const film = path.join(folder, 'camera.mjpeg');
  await sharp(camera).jpeg({ quality: 95 }).toFile(film);
  const browser = await chromium.launch({
    executablePath: findBrowser(),
    args: [...QUIET_FLAGS, '--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`, ...args],
  });
  browser.on('disconnected', () => rm(folder, { recursive: true, force: true }));
  return browser;
}
