// `crypto.randomUUID` is missing on a page served over plain HTTP, where an office can still do its setup.
export { v4 as newId } from 'uuid';
