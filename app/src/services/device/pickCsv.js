import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** `{name, bytes}` of a chosen file, or null. Phones give CSV files too many types to filter by one. */
export async function pickCsv() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  return { name: assets[0].name, bytes: new Uint8Array(await new File(assets[0].uri).bytes()).buffer };
}
