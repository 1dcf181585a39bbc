export const namesOf = (records) => records.map(({ name }) => name).join(', ');
