import Share from 'react-native-share';

import type { ShareSheetService } from './share-sheet-service';

export const nativeShareSheetService: ShareSheetService = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
