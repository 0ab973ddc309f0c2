import { nativeShareSheetService } from './native-share-sheet-service';

// Behaves as the library does when the user closes the sheet.
jest.mock('react-native-share', () => ({
  open: async ({ failOnCancel }) => {
    if (failOnCancel !== false) throw new Error('User did not share');
  },
}));

it('does not fail when the user cancels', async () => {
  await expect(nativeShareSheetService.shareText('Try my plan')).resolves.toBeUndefined();
});
