import { readFile } from 'node:fs/promises';

import type { MediaFile } from '@quotepin/contracts';

import type { TestClient } from '../../tests/support/testClient';
import { SAMPLE_INTERVIEWS, SAMPLE_TAG } from './interviews';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Uploads the sample interviews with their scripts attached as transcripts, and waits until they are ready. */
export function uploadSamples(client: TestClient): Promise<MediaFile[]> {
  return Promise.all(
    SAMPLE_INTERVIEWS.map(async ({ name, title }, index) => {
      const file = await client.uploadFile(
        await readFile(`dev/samples/${name}.opus`),
        {
          title,
          tag: SAMPLE_TAG,
          createdAt: new Date(Date.now() - (index + 1) * DAY_MS).toISOString(),
        },
        { format: 'vtt', content: await readFile(`dev/samples/${name}.vtt`, 'utf8') }
      );
      return client.waitForTranscription(file.id);
    })
  );
}
