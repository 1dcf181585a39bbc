import { Buffer } from 'node:buffer';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { clearTimeout, setTimeout } from 'node:timers';
import { encodeBody } from './encodeBody';
import { wire } from './wire';

const CHUNK_BYTES = 64 * 1024;

/** The part of React Native's XMLHttpRequest that axios uses, over a real socket. */
export class PhoneRequest extends EventTarget {
  upload = new EventTarget();
  onloadend = null;
  status = 0;
  headers = {};
  responseHeaders = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  send(body) {
    wire.requests.push({ method: this.method, path: this.url.replace(/^\w+:\/\/[^/]+/, '') });
    wire.inFlight.add(this);
    if (this.timeout) this.timer = setTimeout(() => this.end('timeout'), this.timeout);
    this.exchange(body).then(
      () => this.end('load'),
      () => this.end('error'),
    );
  }

  abort() {
    this.end('abort');
  }

  end(outcome) {
    if (!wire.inFlight.delete(this)) return;
    clearTimeout(this.timer);
    this.socket?.destroy();
    this[`on${outcome}`]?.();
    this.onloadend?.();
  }

  async exchange(body) {
    const { bytes, headers } = await encodeBody(body);
    if (!wire.up || !wire.inFlight.has(this)) throw new Error('No connection');
    const answer = await new Promise((resolve, reject) => {
      const allHeaders = { ...this.headers, ...headers, 'content-length': bytes.length };
      this.socket = http.request(this.url, { method: this.method, headers: allHeaders, agent: false }, resolve);
      this.socket.on('error', reject);
      this.write(bytes, 0);
    });
    const content = await buffer(answer);
    await wire.beforeAnswer?.(this.url);
    this.status = answer.statusCode;
    this.responseHeaders = answer.headers;
    this.responseText = Buffer.from(content).toString();
    this.response = this.responseType === 'arraybuffer' ? Uint8Array.from(content).buffer : this.responseText;
  }

  write(bytes, from) {
    if (from === bytes.length) return void this.socket.end();
    const loaded = Math.min(from + CHUNK_BYTES, bytes.length);
    this.socket.write(bytes.subarray(from, loaded), (error) => {
      if (error) return;
      const progress = { loaded, total: bytes.length, lengthComputable: true };
      this.upload.dispatchEvent(Object.assign(new Event('progress'), progress));
      this.write(bytes, loaded);
    });
  }
}
