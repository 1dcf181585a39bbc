// The server runs in this process, so that a signal sent to `npm start` reaches it.
await import('./buildWeb.js');
await import('../server/src/main.js');
