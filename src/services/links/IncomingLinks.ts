export interface IncomingLinks {
  /** Reports the URL that opened the app, and then each later one. It has one listener. */
  onUrl(listener: (url: string) => void): () => void;
}
