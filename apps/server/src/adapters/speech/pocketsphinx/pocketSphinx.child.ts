// Answers each message of samples with their words, and exits when its parent disconnects.
import { createDecoder, decodeUtterance } from './decoder';

const [modelDirectory = ''] = process.argv.slice(2);
const decoder = createDecoder(modelDirectory);

process.on('message', (samples: Int16Array) => process.send?.(decodeUtterance(decoder, samples)));
