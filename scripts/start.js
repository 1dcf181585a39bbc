// The server runs in this process, so that a signal sent to `npm start` reaches it. For the same reason package.json
// says `exec`: npm signals only its shell. Windows has no `exec`, and runs what follows the `||` instead.
await import('./buildWeb.js');
await import('../server/src/main.js');
