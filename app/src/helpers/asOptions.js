export const asOptions = (records = []) =>
  records.map(({ id, name, address, email }) => ({ value: id, label: name, detail: address ?? email }));
