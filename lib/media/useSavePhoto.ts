import { useServices } from '@/context/services';

import { compressPhoto } from './compressPhoto';

/** Returns a function that compresses the image at a URI, keeps it on the phone and resolves to its local URL. */
export function useSavePhoto(): (uri: string) => Promise<string> {
  const { device, localMedia } = useServices();
  return async (uri) => localMedia.save(await compressPhoto(device.decodeImage, uri), 'jpg');
}
