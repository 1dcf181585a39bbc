import { decode, encode } from './records.js';

/** One record in a file of its own, read when it is first needed. `current()` is undefined until then, null if none. */
export function storedFile({ files, siblings, onChange }, path) {
  let record;

  function place(next) {
    record = next;
    onChange();
    return record;
  }

  const read = async () => place(decode(await files.readText(path)));
  const inTurn = (work) => siblings.exclusive(`file/${path}`, work);

  return {
    path,
    current: () => record,
    load: () => inTurn(async () => (record === undefined ? read() : record)),
    reload: () => inTurn(async () => record !== undefined && read()),

    /** `change(record)` returns the new record, or null to remove it. */
    update: (change) =>
      inTurn(async () => {
        const next = change(record === undefined ? await read() : record);
        if (next === record) return;
        await (next ? files.writeText(path, encode(next)) : files.remove(path));
        place(next);
        siblings.announce({ file: path });
      }),
  };
}
