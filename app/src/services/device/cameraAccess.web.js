export async function readCameraAccess() {
  // Firefox before version 132 does not know this permission's name.
  const { state } = await navigator.permissions.query({ name: 'camera' }).catch(() => ({ state: 'prompt' }));
  return state === 'prompt' ? 'unknown' : state;
}

export async function requestCameraAccess() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    // A camera that is missing or busy is not a refusal. The viewfinder reports it.
    return error.name === 'NotAllowedError' ? 'denied' : 'granted';
  }
}
