import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '@/context/device';

// Android's providers give a CSV file many different MIME types, so every type is offered and the server reads the content.
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBase64: () => file.base64() };
}
