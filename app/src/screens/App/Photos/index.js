import { palette } from '../../../core/theme';
import { EVERYONE, STAFF } from '../../../data/roles';

// Swiping back from the edge would fight with swiping between photos, and could not wait for a shot to be saved.
const black = {
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
  contentStyle: { backgroundColor: palette.black },
};

export const screens = [
  {
    name: 'Camera',
    load: () => import('./CameraScreen'),
    path: 'visits/:visitId/camera/:phase',
    titleKey: 'photos.camera.title',
    roles: STAFF,
    options: black,
  },
  {
    name: 'PhotoViewer',
    usesGestures: true,
    path: 'visits/:visitId/photos/:photoId',
    titleKey: 'photos.viewer.title',
    roles: EVERYONE,
    options: black,
  },
  {
    name: 'Verify',
    load: () => import('./VerifyScreen'),
    path: 'verify',
    titleKey: 'photos.verify.title',
    roles: 'public',
  },
];
