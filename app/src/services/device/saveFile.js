// Photos are downloaded from the browser app. A phone keeps none outside the app's own folder.
export const saveFile = null;
