// Everything that uses the gesture and animation libraries, a megabyte of code, is reached through this file alone.
// Metro moves whatever two lazy files share into the bundle that every page loads first, the portal included.
// The drawer needs no place here, since in a browser it uses neither.
export const gestureScreens = {
  CompanySetup: () => require('../screens/App/Setup/company/CompanySetupScreen'),
  PhotoViewer: () => require('../screens/App/Photos/PhotoViewerScreen'),
};
