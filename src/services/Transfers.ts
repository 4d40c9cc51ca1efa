export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The file to send, or the one to write. */
  path: string;
  signal: AbortSignal;
  onProgress(doneBytes: number, totalBytes: number): void;
}

interface TransferResponse {
  status: number;
  /** Empty for a download that succeeded: that body is in the file. */
  body: string;
}

/** Streams files to and from the backend. Rejects only when no answer came. */
export interface Transfers {
  /** An HTTP PUT. */
  upload(request: TransferRequest): Promise<TransferResponse>;
  /** An HTTP GET. Leaves no file unless the status is 200. */
  download(request: TransferRequest): Promise<TransferResponse>;
}
