import { buildApp } from '../app';
import type { Context } from '../context';
import { OperatorError, type Settings } from '../settings';
import { startJobs } from '../sweep/jobs';
import { loggerOptions } from './logging';

/** Long enough for a 20 MB import on a poor connection. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;
const SHUTDOWN_GRACE_MS = 8_000;

export type Listening = Awaited<ReturnType<typeof listen>>;

/** Serves `context` and runs its background jobs. `stop` finishes the work in hand, then closes the database. */
export async function listen(
  context: Context,
  settings: Pick<Settings, 'host' | 'port' | 'trustProxy' | 'logLevel'>,
  build = buildApp,
) {
  const { host, port } = settings;
  const app = await build(context, {
    logger: loggerOptions(settings.logLevel),
    trustProxy: settings.trustProxy ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  await app.ready();
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Could not listen on ${host}, port ${port} (${code}). Check HOST and PORT.`,
    );
  });
  const stopJobs = startJobs(context, app.log);

  async function stop() {
    app.log.info('Stopping');
    // A kept-alive connection goes idle once its reply is sent, and would then hold the server open.
    const closingIdle = setInterval(() => app.server.closeIdleConnections(), 50);
    const closingAll = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([app.close(), stopJobs()]);
    clearInterval(closingIdle);
    clearTimeout(closingAll);
    await context.db.destroy();
  }

  return { app, origin: app.listeningOrigin, stop };
}

export function stopOnSignal({ stop }: Listening) {
  let stopping: Promise<void> | undefined;
  const onSignal = () => {
    stopping ??= stop().then(() => process.exit());
  };
  // Under npm, Ctrl-C arrives twice: from the terminal, and passed on by npm.
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
}
