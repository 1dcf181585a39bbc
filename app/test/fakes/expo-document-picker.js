import { createPicker } from '../support/pickedFile';

export const fakeDocuments = createPicker();
export const getDocumentAsync = fakeDocuments.pick;
export const resetFake = fakeDocuments.reset;
