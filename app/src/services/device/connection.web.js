// The browser's own events: where `navigator.connection` exists, netinfo listens to that alone and misses these.
export function watchConnection(listener) {
  const report = () => listener(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
