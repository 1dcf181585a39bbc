import { launchImageLibraryAsync } from 'expo-image-picker';

export async function pickLogo() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0].file ?? null;
}
