import { Platform } from 'react-native';
import { http } from '../api/http';
import { filePart } from '../device/filePart';
import { openFiles } from '../device/files';
import { newId } from '../device/ids';
import { keyValue } from '../device/keyValue';
import { sha256OfBytes } from '../device/sha256';
import { joinSiblings } from '../device/siblings';
import { openWorkspace } from './openWorkspace';

const device = {
  source: Platform.OS === 'web' ? 'browser' : 'phone',
  clock: {
    now: () => Date.now(),
    setTimeout: (work, ms) => setTimeout(work, ms),
    clearTimeout: (timer) => clearTimeout(timer),
  },
  sha256: sha256OfBytes,
  keyValue,
  openFiles,
  filePart,
  joinSiblings,
  newId,
  http,
};

export const openOnDevice = (session) => openWorkspace({ ...session, device });
