// Everything that uses the gesture and animation libraries, a megabyte of code, is reached through this file alone.
// Metro moves whatever two lazy files share into the bundle that every page loads first, the portal included.
// Each part is required only when it is opened, so that the drawer does not wait for the others.
export const gestureScreens = {
  StaffDrawer: () => require('./StaffDrawer'),
  CompanySetup: () => require('../screens/App/Setup/company/CompanySetupScreen'),
  PhotoViewer: () => require('../screens/App/Photos/PhotoViewerScreen'),
};
