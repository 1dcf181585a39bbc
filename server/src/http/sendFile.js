/** Answers with a stored file that a browser may show or save, but never run as a page. */
export function sendFile(reply, { type, fileName, content }) {
  reply.type(type).headers({
    'content-disposition': `attachment; filename="${fileName}"`,
    'content-security-policy': "default-src 'none'; sandbox",
  });
  return content;
}
