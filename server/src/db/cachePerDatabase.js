import { LRUCache } from 'lru-cache';

/** Gives a function from an open database to a cache of its own, since one process can hold several servers. */
export function cachePerDatabase(options) {
  const caches = new WeakMap();
  return (db) => caches.get(db) ?? caches.set(db, new LRUCache(options)).get(db);
}
