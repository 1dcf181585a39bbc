// The browser's painter. On the page's own thread a canvas encodes only in idle moments, which a slow
// phone with a live viewfinder hardly has.

function drawStamp(context, { band, ink, lines }) {
  context.fillStyle = band.colour;
  context.fillRect(band.left, band.top, band.width, band.height);
  context.fillStyle = ink;
  context.textBaseline = 'middle';
  for (const { text, left, top, width, height, fontSize, bold } of lines) {
    context.font = `${bold ? 'bold' : 'normal'} ${fontSize}px Roboto, Helvetica, Arial, sans-serif`;
    context.fillText(text, left, top + height / 2, width);
  }
}

function canvasOf(picture, { width, height }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false });
  context.imageSmoothingQuality = picture.width === width ? 'low' : 'high';
  context.drawImage(picture, 0, 0, width, height);
  return canvas;
}

async function paint({ picture, stamp, outputs: [main, ...smaller] }) {
  const photo = canvasOf(picture, main);
  picture.close();
  if (stamp) drawStamp(photo.getContext('2d'), stamp);
  const canvases = [photo, ...smaller.map((size) => canvasOf(photo, size))];
  const jpegs = await Promise.all(
    [main, ...smaller].map(({ quality }, index) => canvases[index].convertToBlob({ type: 'image/jpeg', quality })),
  );
  // Frees the pixels now, not at some later collection.
  canvases.forEach((canvas) => Object.assign(canvas, { width: 0 }));
  return jpegs;
}

self.onmessage = ({ data, ports: [reply] }) =>
  paint(data).then(
    (jpegs) => reply.postMessage({ jpegs }),
    (error) => reply.postMessage({ problem: String(error) }),
  );
