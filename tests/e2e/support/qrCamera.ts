import { toBuffer } from 'qrcode';
import sharp from 'sharp';

import { setCameraImage } from './browser';

/** Shows Chromium's fake camera a QR code on a wall. */
export async function setCameraQrCode(qrPayload: string): Promise<void> {
  const code = await toBuffer(qrPayload, { scale: 5 });
  const wall = sharp({ create: { width: 480, height: 640, channels: 3, background: '#8A8F84' } });
  setCameraImage(
    await wall
      .composite([{ input: code }])
      .jpeg()
      .toBuffer(),
  );
}
