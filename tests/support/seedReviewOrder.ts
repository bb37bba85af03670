import { randomUUID } from 'node:crypto';

import type { ReviewOrder, Subtitles } from '@quotepin/contracts';

import { seedReadyFile } from './seedReadyFile';
import type { TestClient } from './testClient';
import type { TestServer } from './testServer';

const MACHINE_TURNS = [
  'The contact was signed in March.',
  'The police arrived at the house after midnight.',
];

/** The seeded transcript, with "contact" corrected to "contract". */
export const CORRECTED_DRAFT: Subtitles = {
  format: 'vtt',
  content: `WEBVTT

00:00.000 --> 00:10.000
<v Witness>The contract was signed in March.

00:10.000 --> 00:20.000
<v Witness>The police arrived at the house after midnight.
`,
};

/** Creates a quoted order for `fileId`, and returns its accessors. */
export async function orderReview(client: TestClient, fileId: string) {
  const orderId = randomUUID();
  await client.fetchJson('POST', '/review-orders', { id: orderId, fileId });
  return {
    client,
    fileId,
    orderId,
    fetchOrder: async () =>
      (await client.fetchJson<{ order: ReviewOrder }>('GET', `/review-orders/${orderId}`)).order,
    fetchTranscript: () => client.fetchJson('GET', `/files/${fileId}/transcript`),
    async purgeFile() {
      await client.fetchJson('DELETE', `/files/${fileId}`);
      await client.fetchJson('POST', `/files/${fileId}/purge`);
    },
  };
}

/** Creates a new user with a ready file of 20 s and a quoted order for it. */
export async function seedReviewOrder(server: TestServer) {
  const client = await server.signIn();
  const { file } = await seedReadyFile(
    server.dependencies.database,
    client.profile.id,
    MACHINE_TURNS
  );
  return orderReview(client, file.id);
}
