/** Builds and serves the browser app and the dev API, for browser tests and benchmarks. */
import {exec, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {promisify} from 'node:util';
import sirv from 'sirv';

const runCommand = promisify(exec);

export async function buildApi(): Promise<void> {
  await runCommand('npx rolldown -c dev/server/rolldown.config.mjs');
}

/** Serves the production build of the browser entry. */
export async function startWebServer() {
  await runCommand('npm run build:web');
  const server = createServer(
    sirv('dev/dist', {single: true, etag: true}),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {
    url: `http://localhost:${port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Runs the output of `buildApi`, on a free port unless `port` is given. */
export async function startApiServer(databaseUrl: string, port?: number) {
  const {default: getPort} = await import('get-port');
  const apiPort = port ?? (await getPort());
  const child = spawn(process.execPath, ['server/.dev/main.js'], {
    env: {...process.env, PORT: String(apiPort), DATABASE_URL: databaseUrl},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  await new Promise((resolve, reject) => {
    child.stdout.on(
      'data',
      output => String(output).includes('API listening') && resolve(null),
    );
    exit.then(([code]) =>
      reject(new Error(`The API exited with code ${code} before listening`)),
    );
  });
  return {
    url: `http://127.0.0.1:${apiPort}`,
    port: apiPort,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
