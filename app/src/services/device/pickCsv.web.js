import { getDocumentAsync } from 'expo-document-picker';

export async function pickCsv() {
  const { assets } = await getDocumentAsync({ type: ['.csv', '.tsv', '.txt', 'text/csv'], base64: false });
  if (!assets) return null;
  return { name: assets[0].name, bytes: await assets[0].file.arrayBuffer() };
}
