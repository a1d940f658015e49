import { execFileSync } from 'node:child_process';
import { mkdtempSync, openSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { AuthResponse } from '../../src/core/api/generated';
import { buildAccessToken, META_APP } from '../mock-server/meta/credentials';
import { ApiClient } from '../stack/ApiClient';
import { startHttpServer } from '../stack/processes';
import { FaultyServices, PHONE_NUMBER_ID } from './FaultyServices';
import { ServerInstance } from './ServerInstance';
import { StaffClient } from './StaffClient';
import { findFreePort, SeededRandom } from './support';
import { TemporaryCluster } from './TemporaryCluster';

const OWNER = { name: 'Lena Hofer', email: 'lena@example.com', password: 'correct horse battery' };

export type FaultStack = Awaited<ReturnType<typeof startFaultStack>>;

/** Starts a cluster, two instances and the outside services, and creates one workspace. */
export async function startFaultStack(binaryPath: string, seed: string) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'deskbell-fault-test-'));
  const logPath = path.join(outputDirectory, 'server.log');
  const logDescriptor = openSync(logPath, 'a');
  const cluster = new TemporaryCluster(await findFreePort());
  await cluster.start();

  const [servicePort, ...instancePorts] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const serviceUrl = `http://127.0.0.1:${servicePort}`;
  const environment = {
    DATABASE_URL: cluster.url,
    SECRET_KEY: 'fa'.repeat(32),
    STORAGE_URL: pathToFileURL(path.join(outputDirectory, 'storage')).href,
    META_APP_ID: META_APP.ID,
    META_APP_SECRET: META_APP.SECRET,
    META_VERIFY_TOKEN: META_APP.VERIFY_TOKEN,
    META_GRAPH_URL: `${serviceUrl}/graph`,
    INSTAGRAM_GRAPH_URL: `${serviceUrl}/graph`,
    LLM_BASE_URL: `${serviceUrl}/model`,
    LLM_MODEL: 'faulty',
    LLM_API_KEY: 'mock-model-key',
  };
  // Only an instance without a chat model answers several conversations in one job.
  const environments = [environment, { ...environment, LLM_BASE_URL: '' }];
  const instances = instancePorts.map(
    (port, index) =>
      new ServerInstance({ binaryPath, port, environment: environments[index]!, logDescriptor }),
  );
  const serverUrls = instances.map(({ url }) => url);
  const services = new FaultyServices(serverUrls, new SeededRandom(`${seed}:services`));
  await startHttpServer(createServer(services.createApp()), servicePort, '127.0.0.1');
  await Promise.all(instances.map(instance => instance.start()));

  const { token } = await new ApiClient(serverUrls[0]!).post<AuthResponse>('/auth/register', OWNER);
  const owner = new ApiClient(serverUrls[0]!, token);
  const accessToken = buildAccessToken(PHONE_NUMBER_ID);
  await owner.post('/workspaces', {
    name: 'Studio Lumen',
    currency: 'EUR',
    timeZone: 'UTC',
    defaultLang: 'en',
  });
  execFileSync(binaryPath, ['grant-plan', `--email=${OWNER.email}`, '--seats=3', '--days=30'], {
    env: environment,
  });
  await owner.post('/channels', { platform: 'whatsapp', externalId: PHONE_NUMBER_ID, accessToken });
  await owner.post('/catalog-items', { name: { en: 'Haircut' }, price: '30', durationMin: 30 });

  return {
    cluster,
    instances,
    services,
    owner,
    outputDirectory,
    logPath,
    clients: serverUrls.map(url => new StaffClient(url, token)),
    secrets: [
      token,
      accessToken,
      OWNER.password,
      META_APP.SECRET,
      environment.SECRET_KEY,
      environment.LLM_API_KEY,
    ],
  };
}
