export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The local file to read or write. */
  path: string;
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}

export interface UploadRangeRequest extends TransferRequest {
  offsetBytes: number;
  sizeBytes: number;
}

export interface TransferResponse {
  status: number;
  /** The response body. Empty for a successful download, whose body is in the file. */
  text: string;
}

/**
 * Moves file bytes over HTTP without passing them through JavaScript. A call resolves for every HTTP
 * status, and rejects on a network failure or when `signal` aborts.
 */
export interface FileTransfer {
  /** Sends a PUT request. */
  uploadRange(request: UploadRangeRequest): Promise<TransferResponse>;
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}
