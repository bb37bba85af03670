/** A field is null when the provider of the file does not report it. */
export interface PickedFile {
  name: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
  durationSec: number | null;
  /** Copies the file into the app's storage. The parent directory must exist. */
  copyTo(destinationPath: string): Promise<void>;
}

/** Each call resolves to null when the user cancels. */
export interface FilePicker {
  pickMediaDocument(): Promise<PickedFile | null>;
  pickLibraryVideo(): Promise<PickedFile | null>;
  pickSubtitleDocument(): Promise<PickedFile | null>;
}
