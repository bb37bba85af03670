import { uploadSamples } from '../../../dev/samples/uploadSamples';
import { createUser, renderSignedInApp } from './renderApp';

/** Signs in a new user who has the three sample interviews. */
export async function renderSampleLibrary() {
  const client = await createUser();
  const [ownerFile, contractorFile] = await uploadSamples(client);
  const phone = await renderSignedInApp(client);

  async function fetchSegment(file, text) {
    const { segments } = await client.fetchJson('GET', `/files/${file.id}/transcript`);
    return segments.find(segment => segment.text.includes(text));
  }

  return { client, phone, ownerFile, contractorFile, fetchSegment };
}
