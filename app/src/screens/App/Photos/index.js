import { palette } from '../../../core/theme';
import { EVERYONE, STAFF } from '../../../data/roles';

const black = { headerShown: false, animation: 'fade', contentStyle: { backgroundColor: palette.black } };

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
    // Swiping back from the edge would fight with swiping between photos.
    options: { ...black, gestureEnabled: false },
  },
  {
    name: 'Verify',
    load: () => import('./VerifyScreen'),
    path: 'verify',
    titleKey: 'photos.verify.title',
    roles: 'public',
  },
];
