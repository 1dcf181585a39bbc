import { Camera } from 'expo-camera';

let justRefused = false;

// Android also says "denied" once an "Only this time" has run out, and will then ask again.
const statusOf = ({ status, canAskAgain }) =>
  status === 'undetermined' || (status === 'denied' && canAskAgain && !justRefused) ? 'unknown' : status;

/** Each resolves with 'unknown', 'granted' or 'denied'. */
export const readCameraAccess = async () => statusOf(await Camera.getCameraPermissionsAsync());

export async function requestCameraAccess() {
  const answer = await Camera.requestCameraPermissionsAsync();
  justRefused = answer.status === 'denied';
  return statusOf(answer);
}
