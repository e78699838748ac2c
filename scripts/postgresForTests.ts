import { startPostgres } from './postgresCluster';

/** Vitest's global set-up. Projects that run together share the first one's cluster. */
export default async function postgresForTests() {
  if (process.env.TEST_POSTGRES_URL) return undefined;
  const cluster = await startPostgres();
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}
