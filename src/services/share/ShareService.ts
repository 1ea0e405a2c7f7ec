export interface ShareService {
  /** Opens the system's share sheet. Also resolves when the user dismisses it. */
  shareText(text: string): Promise<void>;
}
