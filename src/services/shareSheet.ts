import Share from 'react-native-share';
import { ShareSheet } from '../types/services/media';
import { toFileUrl } from './fileUrls';

export const shareSheet: ShareSheet = {
  async openSheet({ paths, mimeType }) {
    const urls = paths.map(toFileUrl);
    // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    const files = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...files, type: mimeType, failOnCancel: false });
  },
};
