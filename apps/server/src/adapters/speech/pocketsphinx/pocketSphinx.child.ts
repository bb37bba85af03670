// Answers each request with its words, and exits when its parent disconnects.
import { createDecoder, type DecoderRequest, decodeSamples } from './decoder';

const [modelDirectory = ''] = process.argv.slice(2);
const decoder = createDecoder(modelDirectory);

process.on('message', (request: DecoderRequest) => process.send?.(decodeSamples(decoder, request)));
