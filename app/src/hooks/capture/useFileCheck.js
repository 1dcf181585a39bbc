import { useState } from 'react';
import { photosApi } from '../../services/api/photos';
import { pickFile } from '../../services/device/pickFile';
import { sha256OfBytes } from '../../services/device/sha256';

/** Lets someone choose a file, and asks the server about its hash. The file itself goes nowhere. */
export function useFileCheck() {
  const [outcome, setOutcome] = useState({});

  async function check() {
    try {
      const file = await pickFile(['image/jpeg', 'application/pdf']);
      if (!file) return;
      setOutcome({ checking: true });
      const sha256 = await sha256OfBytes(file.bytes);
      setOutcome({ result: { name: file.name, sha256, record: await photosApi.verify(sha256) } });
    } catch (error) {
      setOutcome({ error });
    }
  }

  return { ...outcome, check };
}
