import { extractImages, extractText, getDocumentProxy } from 'unpdf';

// PDF.js needs this to read a font, and without it, on Node 20, silently stops at a page's first word.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function transferToFixedLength(length = this.byteLength) {
  const copy = new Uint8Array(length);
  copy.set(new Uint8Array(this).subarray(0, length));
  return copy.buffer;
};

/** A PDF's `text` on one line, its `pageCount`, and its `images` as `{width, height, channels, data}` in order. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const { totalPages, text } = await extractText(pdf);
  const images = [];
  for (let page = 1; page <= totalPages; page += 1) images.push(...(await extractImages(pdf, page)));
  await pdf.loadingTask.destroy();
  return { text: text.join(' ').replace(/\s+/g, ' '), pageCount: totalPages, images };
}
