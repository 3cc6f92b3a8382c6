import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { Bitmap, Bytes, Device } from '@/context/device';

export function createImageDecoder(consumeFile: (uri: string) => Promise<Bytes>): Device['decodeImage'] {
  async function renderBitmap(context: ImageManipulatorContext): Promise<Bitmap> {
    const image = await context.renderAsync();
    return {
      width: image.width,
      height: image.height,
      resize: (size) => renderBitmap(ImageManipulator.manipulate(image).resize(size)),
      async encodeJpeg(quality) {
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
        return consumeFile(uri);
      },
      // A camera bitmap takes tens of megabytes, which a cheap phone cannot leave to the garbage collector.
      release() {
        image.release();
        context.release();
      },
    };
  }

  return (uri) => renderBitmap(ImageManipulator.manipulate(uri));
}
