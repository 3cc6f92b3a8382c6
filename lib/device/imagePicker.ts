import { launchImageLibraryAsync } from 'expo-image-picker';

/** Uses the system photo picker, which needs no permission. */
export async function pickImageUri(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}
