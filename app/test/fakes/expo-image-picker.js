import { createPicker } from '../support/pickedFile';

// Its pictures have no `mimeType`, as on some Android phones.
export const fakeLibrary = createPicker();
export const launchImageLibraryAsync = fakeLibrary.pick;
export const resetFake = fakeLibrary.reset;
