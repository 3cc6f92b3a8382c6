import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { ComplaintType } from '@/domain/complaints/complaint';

import { SCENES } from './scenes';

/** Returns a 1280 × 960 JPEG of the scene for `type`. Each `cropIndex` crops it a little more. */
export function renderPicture(type: ComplaintType, state: 'dirty' | 'clean', cropIndex = 0): Promise<Buffer> {
  const layers = [...SCENES[type].background, ...SCENES[type][state]];
  const viewBox = [cropIndex, cropIndex * 0.75, 400 - cropIndex * 2, 300 - cropIndex * 1.5].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960" viewBox="${viewBox}">${layers.join('')}</svg>`;
  // The server refuses an after photo whose bytes it has seen before.
  const exif = { IFD0: { ImageDescription: randomUUID() } };
  return sharp(Buffer.from(svg)).withExif(exif).jpeg({ quality: 85 }).toBuffer();
}
