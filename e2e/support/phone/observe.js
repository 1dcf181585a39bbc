// What a test can tell from a simulated phone's requests and its outbox.

export const isWrite = ({ method }) => method !== 'get';
export const isPhoto = ({ url }) => url.endsWith('/photos');
export const writesOf = (phone) => phone.requests.filter(isWrite);
export const itemsOf = (phone) => phone.outbox.groups().flatMap(({ items }) => items);
export const fileOf = ({ disk }, photoId) => [...disk.files.keys()].find((path) => path.includes(`work/${photoId}/`));
