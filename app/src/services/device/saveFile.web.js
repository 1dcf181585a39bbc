const DOWNLOAD_START_MS = 60_000;

/** Saves a file to the browser's downloads. */
export function saveFile(bytes, fileName, type) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
