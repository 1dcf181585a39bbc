import { Directory } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import { handOverFile } from './handOverFile';

// Saving to Photos needs a permission that the app does not hold, and iOS ends an app that tries without it.
const SAVE_TO_PHOTOS = 'com.apple.UIKit.activity.SaveToCameraRoll';

async function offerInShareSheet(bytes, fileName) {
  await Share.share({ url: handOverFile(bytes, fileName) }, { excludedActivityTypes: [SAVE_TO_PHOTOS] });
}

// On Android, React Native's share sheet carries only text.
async function writeToChosenFolder(bytes, fileName, type) {
  try {
    (await Directory.pickDirectoryAsync()).createFile(fileName, type).write(bytes);
    return { savedSilently: true };
  } catch (error) {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  }
}

/** Lets the person keep a file outside the app. `savedSilently` says that the system showed no sign of it. */
export const saveFile = Platform.OS === 'ios' ? offerInShareSheet : writeToChosenFolder;
