import Share from 'react-native-share';

import type { ShareSheet } from '../shared/services';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    await Share.open({
      url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
