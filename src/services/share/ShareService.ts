/** A temporary file that is written in parts, so that its content is never in memory at once. */
export interface ShareableFile {
  appendText(text: string): Promise<void>;
  /** Opens the system's share sheet. Also resolves when the user dismisses it. */
  share(): Promise<void>;
}

export interface ShareService {
  /** Opens the system's share sheet. Also resolves when the user dismisses it. */
  shareText(text: string): Promise<void>;
  /** Creates an empty UTF-8 file, and deletes the one from the previous call. */
  createFile(fileName: string, mimeType: string): Promise<ShareableFile>;
  /** Deletes what `createFile` has left on the device. */
  deleteFiles(): Promise<void>;
}
