import { findFreePort } from '../../dev/scripts/network.mjs';
import { startPrivatePostgres, startPrivateRedis } from '../../dev/scripts/privateServices.mjs';
import { startServer } from '../../dev/scripts/server.mjs';

async function startRestartableServer(settings) {
  const port = await findFreePort();
  let server = await startServer({ port, ...settings });
  return {
    apiUrl: server.apiUrl,
    stop: () => server.stop(),
    async start() {
      server = await startServer({ port, ...settings });
    },
  };
}

/** Starts two server processes that share a private PostgreSQL and Redis, until the test ends. */
export async function startDeployment(testContext) {
  const postgres = await startPrivatePostgres();
  testContext.after(postgres.destroy);
  const redis = await startPrivateRedis();
  testContext.after(() => redis.stop('SIGKILL'));
  const settings = {
    databaseUrl: postgres.createMigratedDatabase('halka'),
    previewUrls: [process.env.E2E_PREVIEW_URL],
    variables: { REDIS_URL: redis.url },
    isSilent: true,
  };
  const servers = [];
  for (let index = 0; index < 2; index += 1) {
    servers.push(await startRestartableServer(settings));
    testContext.after(servers[index].stop);
  }
  return { postgres, redis, servers };
}
