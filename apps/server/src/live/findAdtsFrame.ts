const HEADER_SIZE_BYTES = 7;
/** The 12-bit sync word and the layer, which is always 0. */
const SYNC_MASK = 0xfff6;
const SYNC_VALUE = 0xfff0;
/** The sync word also occurs inside frames, but not as a chain of this many equal headers. */
const REQUIRED_HEADER_COUNT = 3;

function startsFrameChain(bytes: Buffer, startOffset: number): boolean {
  let offset = startOffset;
  for (let count = 0; count < REQUIRED_HEADER_COUNT; count++) {
    if (offset + HEADER_SIZE_BYTES > bytes.length) return false;
    const hasSyncWord = (bytes.readUInt16BE(offset) & SYNC_MASK) === SYNC_VALUE;
    // The first 28 bits are the same in every header of a stream, and bits 30 to 42 are the frame size.
    const hasSameFormat =
      bytes.readUInt32BE(offset) >>> 4 === bytes.readUInt32BE(startOffset) >>> 4;
    const frameSizeBytes = (bytes.readUIntBE(offset + 3, 3) >>> 5) & 0x1fff;
    if (!hasSyncWord || !hasSameFormat || frameSizeBytes < HEADER_SIZE_BYTES) return false;
    offset += frameSizeBytes;
  }
  return true;
}

/** Returns the offset of the first frame in ADTS `bytes`, which can start inside a frame. */
export function findAdtsFrame(bytes: Buffer): number | undefined {
  for (let offset = 0; offset < bytes.length; offset++) {
    if (startsFrameChain(bytes, offset)) return offset;
  }
  return undefined;
}
