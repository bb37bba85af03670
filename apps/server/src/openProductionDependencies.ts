import { isPocketSphinxInstalled } from './adapters/speech/pocketsphinx/pocketSphinxRecognizer';
import { configSchema } from './config';
import { requireSecureConnections } from './connectionSecurity';
import { createAdapters } from './createAdapters';
import type { Dependencies } from './dependencies';
import { createLogger } from './logger';
import { openDependencies } from './openDependencies';
import { ConfigError, parseSettings } from './parseSettings';

/** Checks `environment` for production use, then opens the dependencies of the API or a worker. */
export async function openProductionDependencies(
  environment: NodeJS.ProcessEnv
): Promise<Dependencies> {
  const config = parseSettings(configSchema, environment);
  requireSecureConnections(config);
  if (config.SPEECH_ENGINE === 'pocketsphinx' && !isPocketSphinxInstalled(config)) {
    throw new ConfigError(
      'SPEECH_ENGINE: PocketSphinx is not installed; install libpocketsphinx3 and pocketsphinx-en-us, or set SPEECH_ENGINE=whisper'
    );
  }
  return openDependencies(config, createAdapters(config), createLogger(config.LOG_LEVEL));
}
