import { invalid, refusal } from '../errors.js';

/** The bytes of the one file in a multipart body. */
export async function readOneFile(request, mostBytes) {
  try {
    const part =
      request.isMultipart() && (await request.file({ limits: { fileSize: mostBytes, files: 1, fields: 10 } }));
    if (!part) throw invalid({ file: { code: 'required' } });
    const bytes = await part.toBuffer();
    if (part.file.truncated) throw refusal('too_large');
    return bytes;
  } catch (error) {
    throw error.statusCode ? error : refusal('invalid', { message: 'The multipart body cannot be read' });
  }
}
