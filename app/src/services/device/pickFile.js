import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Resolves with `{name, bytes}` of the file that the user chooses, or with null. */
export async function pickFile(type) {
  const { assets } = await getDocumentAsync({ type });
  return assets && { name: assets[0].name, bytes: await new File(assets[0].uri).bytes() };
}
