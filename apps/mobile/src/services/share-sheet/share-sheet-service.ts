export interface ShareSheetService {
  /** Opens the system share sheet. Cancelling it is not an error. */
  shareText: (message: string) => Promise<void>;
}
