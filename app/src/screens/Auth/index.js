// No role opens these. The session's status does (see navigation/screenTable.js).
const bare = { roles: [], options: { headerShown: false } };

export const screens = [
  { ...bare, name: 'SignIn', path: 'sign-in', titleKey: 'auth.signIn', load: () => import('./SignInScreen') },
  { ...bare, name: 'Join', path: 'join', titleKey: 'auth.join.title', load: () => import('./JoinScreen') },
];
