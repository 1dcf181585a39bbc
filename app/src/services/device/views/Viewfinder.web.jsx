// expo-camera's browser view asks for no size, which gives 640 × 480, and has no way to ask for more.
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { fitWithin, PHOTO_EDGE } from '@proof/domain/photo/photoSize';
import { createPhotoWorker } from '../painter/photoWorker.web';

const ORIGINAL_QUALITY = 0.95;
const FULL_SENSOR = { facingMode: 'environment', width: { ideal: 4096 }, height: { ideal: 3072 }, resizeMode: 'none' };
const filling = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };
const worker = createPhotoWorker();

export default function Viewfinder({ ref, area, torch, guide, onReady, onFailed }) {
  const video = useRef(null);
  const [track, setTrack] = useState(null);
  const fail = useEffectEvent(onFailed);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await createImageBitmap(video.current);
      const outputs = [{ ...fitWithin(picture, PHOTO_EDGE), quality: ORIGINAL_QUALITY }];
      return (await worker.paintJpegs({ picture, outputs }))[0];
    },
  }));

  useEffect(() => {
    let open = true;
    let camera;
    async function start() {
      worker.start();
      const stream = await navigator.mediaDevices.getUserMedia({ video: FULL_SENSOR });
      [camera] = stream.getVideoTracks();
      if (!open) return camera.stop();
      camera.addEventListener('ended', () => fail());
      video.current.srcObject = stream;
      return setTrack(camera);
    }
    start().catch(() => open && fail());
    return () => {
      open = false;
      camera?.stop();
    };
  }, []);

  useEffect(() => {
    if (track?.getCapabilities().torch) track.applyConstraints({ advanced: [{ torch }] }).catch(() => fail());
  }, [track, torch]);

  return (
    <div style={{ position: 'relative', ...area }}>
      <video ref={video} autoPlay playsInline muted aria-hidden style={filling} onPlaying={onReady} />
      {guide && (
        <img data-testid="framing-guide" alt="" src={guide.source.uri} style={{ ...filling, opacity: guide.opacity }} />
      )}
    </div>
  );
}
