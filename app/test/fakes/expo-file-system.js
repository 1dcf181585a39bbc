// Real files in a temporary folder. Like the native module, it makes no parent folder and overwrites nothing unasked.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { TextDecoder } from 'node:util';

const PLENTY_OF_SPACE = 8e9;
const root = fs.mkdtempSync(path.join(os.tmpdir(), 'proof-phone-'));
let container = 0;
let folderToPick = null;
let freeBytes = PLENTY_OF_SPACE;

const containerPath = () => path.join(root, `container-${container}`);

function folder(name) {
  fs.mkdirSync(path.join(containerPath(), name), { recursive: true });
  return new Directory(pathToFileURL(path.join(containerPath(), name)).href);
}

class Entry {
  constructor(first, ...rest) {
    const uri = first.uri ?? first;
    if (!uri.startsWith('file://')) throw new Error(`URI is not absolute: ${uri}`);
    this.path = path.join(fileURLToPath(uri), ...rest);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(pathToFileURL(path.dirname(this.path)).href);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!folderToPick) throw Object.assign(new Error('The picker was cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    return folderToPick;
  }

  createFile(name) {
    const file = new File(this, name);
    file.write('');
    return file;
  }

  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isDirectory();
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, destination, { headers, idempotent } = {}) {
    const { default: axios } = await import('axios');
    const { data } = await axios.get(url, { headers, responseType: 'arraybuffer', adapter: 'xhr' });
    if (destination.exists && !idempotent) throw new Error('The destination already exists');
    destination.write(new Uint8Array(data));
    return destination;
  }

  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isFile();
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  // iOS throws on bytes that are not UTF-8.
  text = async () => new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(this.path));
  base64 = async () => fs.readFileSync(this.path, 'base64');
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  move = async (destination, options) => this.moveSync(destination, options);

  write(content, { encoding } = {}) {
    if (freeBytes < content.length) throw new Error('No space left on device');
    fs.writeFileSync(this.path, content, encoding);
  }

  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('The destination already exists');
    // Both platforms delete the destination first, even if there is nothing to move.
    fs.rmSync(destination.path, { force: true });
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

export const Paths = {
  get document() {
    return folder('Documents');
  },
  get cache() {
    return folder('Caches');
  },
  get availableDiskSpace() {
    return freeBytes;
  },
};

export const fakeDisk = {
  purgeCache: () => Paths.cache.delete(),
  /** The folder that the person will choose in the system's picker. With none on offer, they cancel. */
  offerFolder: () => (folderToPick = folder('Chosen')),
  leaveFree(bytes) {
    freeBytes = bytes;
  },
  /** What iOS does to the app's folders on an update. */
  moveContainer() {
    const former = path.dirname(Paths.document.path);
    container += 1;
    fs.renameSync(former, containerPath());
  },
  /** The paths of every file in the documents folder. */
  documents: () =>
    fs.readdirSync(Paths.document.path, { recursive: true }).filter((name) => new File(Paths.document, name).exists),
};

export function resetFake() {
  fs.rmSync(containerPath(), { recursive: true, force: true });
  container += 1;
  folderToPick = null;
  freeBytes = PLENTY_OF_SPACE;
}

afterAll(() => fs.rmSync(root, { recursive: true, force: true }));
