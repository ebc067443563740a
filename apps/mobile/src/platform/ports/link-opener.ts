export interface LinkOpener {
  /** Opens an `https` page in the in-app browser. */
  openPage(url: string): Promise<void>;
  /** Hands a `tel:`, `sms:` or `mailto:` URL to its app. Rejects if the phone has none. */
  openExternal(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Calls `listener` with each URL that opens this app; the first subscriber also gets the one that launched it. */
  subscribeToIncomingUrls(listener: (url: string) => void): () => void;
}
