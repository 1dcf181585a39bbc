import { Camera } from 'expo-camera';

const statusOf = ({ status }) => (status === 'undetermined' ? 'unknown' : status);

/** Each resolves with 'unknown', 'granted' or 'denied'. */
export const readCameraAccess = async () => statusOf(await Camera.getCameraPermissionsAsync());
export const requestCameraAccess = async () => statusOf(await Camera.requestCameraPermissionsAsync());
