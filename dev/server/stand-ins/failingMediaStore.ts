import type { MediaStore } from '../../../apps/server/src/adapters/media-store/mediaStore';

export interface FailingMediaStore extends MediaStore {
  /** Makes the next write of `partNumber` fail, once. */
  failOnPart(partNumber: number): void;
}

export function createFailingMediaStore(mediaStore: MediaStore): FailingMediaStore {
  const failingPartNumbers = new Set<number>();
  return {
    ...mediaStore,
    failOnPart(partNumber) {
      failingPartNumbers.add(partNumber);
    },
    async writePart(key, part, body) {
      if (failingPartNumbers.delete(part.partNumber))
        throw new Error(`Simulated failure of part ${part.partNumber}`);
      await mediaStore.writePart(key, part, body);
    },
  };
}
