import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_PORT = 8082;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const CAMERA_FILE_PATH = path.resolve('artifacts/camera.mjpeg');

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FILE_PATH}`,
  ],
};

/** Sets what Chromium's fake camera shows from the next time that it is opened. */
export function setCameraImage(jpeg: Buffer): void {
  mkdirSync(path.dirname(CAMERA_FILE_PATH), { recursive: true });
  writeFileSync(CAMERA_FILE_PATH, jpeg);
}
