/** Answers with a stored file that a browser may show in a picture or save, but never opens as a page. */
export function sendFile(reply, { type, fileName, content }) {
  reply.type(type).header('content-disposition', `attachment; filename="${fileName}"`);
  return content;
}
