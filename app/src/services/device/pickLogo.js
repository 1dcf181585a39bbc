import { launchImageLibraryAsync } from 'expo-image-picker';

/** A picture from the library, as a part for a multipart form, or null if none was chosen. */
export async function pickLogo() {
  // "compatible" makes an iPhone hand over JPEG in place of HEIC. The system's picker needs no permission.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: 'compatible',
  });
  if (!assets) return null;
  // Android fails an upload whose part has no type, and does not always know the picture's.
  return { uri: assets[0].uri, name: 'logo', type: assets[0].mimeType ?? 'application/octet-stream' };
}
