import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import sharp from 'sharp';
import { nativeCall, writeToCache } from '../support/imaging';

const initial = () => ({
  answer: true,
  status: 'undetermined',
  canAskAgain: false,
  scene: null,
  hangs: 0,
  broken: false,
  previews: 0,
  mounts: 0,
});
let state = initial();

/** What a test can do to the phone's camera. */
export const fakeCamera = {
  /** The answer to the prompt, or a later change in Settings. */
  permit(answer) {
    state.answer = answer;
    if (state.status !== 'undetermined') state.status = answer ? 'granted' : 'denied';
  },
  /** What Android reports at the next start after "Only this time". */
  lapse: () => Object.assign(state, { status: 'denied', canAskAgain: true }),
  /** The JPEG that each capture gives, with whatever EXIF orientation it has. */
  show: (scene) => Object.assign(state, { scene }),
  /** The open preview never answers again, as after a spell in the background. */
  hangOnce: () => Object.assign(state, { hangs: state.mounts }),
  breakDown: (broken = true) => Object.assign(state, { broken }),
  previewCount: () => state.previews,
};

export function resetFake() {
  state = initial();
}

export const Camera = {
  getCameraPermissionsAsync: async () => ({ status: state.status, canAskAgain: state.canAskAgain }),
  async requestCameraPermissionsAsync() {
    state.status = state.answer ? 'granted' : 'denied';
    return { status: state.status };
  },
};

// No two are alike, since the server flags a picture that it has seen on another visit.
function anyScene() {
  const background = `#${randomUUID().slice(0, 6)}`;
  const noise = { type: 'gaussian', mean: 128, sigma: 20 };
  return sharp({ create: { width: 40, height: 30, channels: 3, background, noise } })
    .resize(640, 480)
    .jpeg()
    .toBuffer();
}

export function CameraView({ ref, onCameraReady, onMountError, enableTorch }) {
  const session = useRef({ ready: false });
  const announce = useEffectEvent(() => {
    session.current.ready = !state.broken && state.previews === 1 && state.status === 'granted';
    if (session.current.ready) onCameraReady();
    else onMountError({ message: 'The camera could not be started' });
  });

  useEffect(() => {
    const phone = state;
    phone.previews += 1;
    phone.mounts += 1;
    session.current.mount = phone.mounts;
    const timer = setTimeout(() => announce(), 20);
    return () => {
      phone.previews -= 1;
      clearTimeout(timer);
    };
  }, []);

  useImperativeHandle(ref, () => ({
    takePictureAsync: ({ skipProcessing }) =>
      nativeCall('takePicture', async () => {
        if (!session.current.ready) throw new Error('Camera is not ready yet');
        if (session.current.mount === state.hangs) await new Promise(() => {});
        const scene = state.scene ?? (await anyScene());
        // Without processing, the picture loses the tag that says which way is up.
        return { uri: writeToCache(skipProcessing ? await sharp(scene).jpeg().toBuffer() : scene, 'jpg') };
      }),
  }));

  return <View testID="camera-preview" torch={enableTorch} />;
}
