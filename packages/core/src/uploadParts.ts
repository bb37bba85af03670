export interface UploadLayout {
  sizeBytes: number;
  partSizeBytes: number;
}

export interface UploadPart {
  /** Counts from 1. */
  partNumber: number;
  offsetBytes: number;
  sizeBytes: number;
}

export function getPartCount({ sizeBytes, partSizeBytes }: UploadLayout): number {
  return Math.ceil(sizeBytes / partSizeBytes);
}

export function getUploadPart(
  { sizeBytes, partSizeBytes }: UploadLayout,
  partNumber: number
): UploadPart {
  const offsetBytes = (partNumber - 1) * partSizeBytes;
  return { partNumber, offsetBytes, sizeBytes: Math.min(partSizeBytes, sizeBytes - offsetBytes) };
}
