// Lets a test use objects that live in the server's process. Functions cross as numbered handles.
import { Buffer } from 'node:buffer';

export function connectTo(child) {
  const waiting = new Map();
  let lastId = 0;

  const call = (handle, args) =>
    new Promise((resolve, reject) => {
      lastId += 1;
      waiting.set(lastId, { resolve, reject });
      const json = JSON.stringify(args, (_key, value) =>
        typeof value === 'function' ? { $handle: value.handle } : value,
      );
      child.send({ id: lastId, handle, json });
    });

  function revive(_key, value) {
    if (value?.$bytes !== undefined) return Buffer.from(value.$bytes, 'base64');
    if (value?.$handle === undefined) return value;
    return Object.assign((...args) => call(value.$handle, args), { handle: value.$handle });
  }

  child.on('message', ({ id, json, error }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(Object.assign(new Error(error.message), error));
    else resolve(JSON.parse(json, revive).result);
  });
  child.on('exit', (code) => waiting.forEach(({ reject }) => reject(new Error(`The test server ended (${code})`))));

  return (...args) => call(0, args);
}
