import { refusal, invalid } from '../errors.js';
import { checked } from './checked.js';
import { uploadBuffer } from './uploadBuffer.js';

const MIB = 1024 * 1024;
const LIMITS = { files: 1, fields: 30, fieldSize: 4096, headerPairs: 10 };
const ROOM_FOR_FIELDS = 256 * 1024;

const tooLarge = (mostBytes) =>
  refusal('too_large', {
    message: `The file is larger than ${mostBytes / MIB} MB`,
    problems: { file: { code: 'file_too_large', max: mostBytes / MIB } },
  });

// Whatever else stops the parser is a body that was cut or garbled on the way, and is worth sending again.
function explain(error, mostBytes) {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return tooLarge(mostBytes);
  if (error.code === 'FST_FILES_LIMIT') return invalid({ file: { code: 'too_many', max: 1 } });
  return error.statusCode || error.syscall === 'write' || error.syscall === 'open'
    ? error
    : refusal('checksum_mismatch');
}

async function readParts(request, file, mostBytes) {
  const fields = Object.create(null);
  let hasFile = false;
  for await (const part of request.parts({ limits: { ...LIMITS, fileSize: mostBytes } })) {
    if (part.type === 'field') fields[part.fieldname] = part.value;
    else if (part.fieldname !== 'file') part.file.resume();
    else {
      hasFile = true;
      part.file.once('limit', () => part.file.destroy(tooLarge(mostBytes)));
      if (!part.file.truncated) await file.fillFrom(part.file);
      if (part.file.truncated) throw tooLarge(mostBytes);
    }
  }
  if (!hasFile) throw invalid({ file: { code: 'required' } });
  return fields;
}

/** Reads a multipart body of `schema`'s fields and one `file`, and gives `handle` the fields and the file's bytes. */
export async function withUpload({ request, deps }, { schema, mostBytes }, handle) {
  if (!request.isMultipart()) throw invalid({ file: { code: 'required' } });
  if (request.headers['content-length'] > mostBytes + ROOM_FOR_FIELDS) throw tooLarge(mostBytes);
  const file = uploadBuffer(deps.config);
  try {
    const given = await readParts(request, file, mostBytes).catch((error) => {
      throw explain(error, mostBytes);
    });
    const fields = checked(schema, given);
    return await file.withBytes((bytes) => handle(fields, bytes));
  } finally {
    await file.discard();
  }
}
