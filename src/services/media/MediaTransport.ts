export interface MediaRequest {
  method: 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  /** The local file to send as the body. */
  fileUri?: string;
  signal: AbortSignal;
}

export interface MediaResponse {
  status: number;
  body: string;
}

/** Resolves for any HTTP status. Rejects with PHOTO_MISSING when no file exists at `fileUri`. */
export type MediaTransport = (request: MediaRequest) => Promise<MediaResponse>;
