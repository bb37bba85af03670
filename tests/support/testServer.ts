import { configSchema } from '../../apps/server/src/config';
import { createAdapters } from '../../apps/server/src/createAdapters';
import type { Adapters, Dependencies } from '../../apps/server/src/dependencies';
import { createLogger } from '../../apps/server/src/logger';
import { closeDependencies, openDependencies } from '../../apps/server/src/openDependencies';
import { parseSettings } from '../../apps/server/src/parseSettings';
import { startApi } from '../../apps/server/src/startApi';
import { startWorker } from '../../apps/server/src/startWorker';
import { registerDevPaymentRoutes } from '../../dev/server/paymentRoutes';
import { createAcceptingIdentityVerifier } from '../../dev/server/stand-ins/acceptingIdentityVerifier';
import { createCannedSpeechRecognizer } from '../../dev/server/stand-ins/cannedSpeechRecognizer';
import { createFailingMediaStore } from '../../dev/server/stand-ins/failingMediaStore';
import { createPrintingMailer } from '../../dev/server/stand-ins/printingMailer';
import { createTemporaryEnvironment } from '../../dev/server/temporaryEnvironment';
import { signInClient, type TestClient } from './testClient';

export interface TestServerOptions {
  environment?: Record<string, string>;
  adapters?: Partial<Adapters>;
  /** False leaves every job in its queue. */
  hasWorker?: boolean;
}

export interface TestServer {
  url: string;
  dependencies: Dependencies;
  logLines: string[];
  /** What the stand-in mailer printed. */
  mailLines: string[];
  failOnPart(partNumber: number): void;
  /** Signs in a new device, of a new user unless `email` is given. */
  signIn(email?: string): Promise<TestClient>;
  stop(): Promise<void>;
}

/**
 * Starts the API and the worker in this process, on a new database. Speech, identity and mail are
 * stand-ins unless `adapters` replaces them. Set PRINT_SERVER_LOG=1 to see its log.
 */
export async function startTestServer({
  environment,
  adapters,
  hasWorker = true,
}: TestServerOptions = {}): Promise<TestServer> {
  const temporaryEnvironment = await createTemporaryEnvironment();
  const config = parseSettings(configSchema, { ...temporaryEnvironment.variables, ...environment });
  const logLines: string[] = [];
  const mailLines: string[] = [];
  const logger = createLogger(config.LOG_LEVEL, {
    write(line) {
      logLines.push(line);
      if (process.env.PRINT_SERVER_LOG) process.stderr.write(line);
    },
  });

  const selectedAdapters = {
    ...createAdapters(config),
    speechRecognizer: createCannedSpeechRecognizer(),
    identityVerifier: createAcceptingIdentityVerifier(),
    mailer: createPrintingMailer(line => mailLines.push(line)),
    ...adapters,
  };
  const mediaStore = createFailingMediaStore(selectedAdapters.mediaStore);
  const dependencies = await openDependencies(config, { ...selectedAdapters, mediaStore }, logger);
  const api = await startApi(dependencies, registerDevPaymentRoutes);
  const worker = hasWorker ? startWorker(dependencies) : undefined;

  return {
    url: api.url,
    dependencies,
    logLines,
    mailLines,
    failOnPart: mediaStore.failOnPart,
    signIn: email => signInClient(api.url, email),
    async stop() {
      await Promise.all([api.stop(), worker?.stop()]);
      await closeDependencies(dependencies);
      await temporaryEnvironment.remove();
    },
  };
}
