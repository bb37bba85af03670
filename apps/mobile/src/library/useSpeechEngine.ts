import { type SpeechEngine, speechEngineSchema } from '@quotepin/contracts';
import { useQuery } from '@tanstack/react-query';

import { fetchSpeechEngine } from '../api/fileApi';
import { useSession } from '../session/useSession';

const CACHE_KEY = 'settings/speechEngine';

/** Returns the server's speech engine, from the cache while offline. Undefined until one is known. */
export function useSpeechEngine(): SpeechEngine | undefined {
  const { api, storage } = useSession();
  const cachedEngine = useQuery({
    queryKey: ['cachedSpeechEngine'],
    queryFn: () => storage.keyValueStore.getItem(CACHE_KEY),
    select: text => (text ? speechEngineSchema.parse(JSON.parse(text)) : undefined),
  });
  const serverEngine = useQuery({
    queryKey: ['speechEngine'],
    async queryFn() {
      const engine = await fetchSpeechEngine(api);
      await storage.keyValueStore.setItem(CACHE_KEY, JSON.stringify(engine));
      return engine;
    },
  });
  return serverEngine.data ?? cachedEngine.data;
}
