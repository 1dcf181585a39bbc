import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(type) {
  const { assets } = await getDocumentAsync({ type, base64: false });
  return assets && { name: assets[0].name, bytes: new Uint8Array(await assets[0].file.arrayBuffer()) };
}
