import Share from 'react-native-share';
import { getFilePath } from './fileSystem';

/** @type {import('../types/platform').ShareSheet} */
export const shareSheet = {
  async shareFile({ fileName, mimeType }) {
    await Share.open({
      url: `file://${getFilePath(encodeURIComponent(fileName))}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
