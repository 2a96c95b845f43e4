interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface FileSharer {
  /** Streams the response to a temporary file, which replaces the previous one. Returns its URI. */
  downloadFile(request: DownloadRequest): Promise<string>;
  shareCsvFile(uri: string): Promise<void>;
  deleteDownloads(): void;
}
