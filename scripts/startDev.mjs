/** Runs the API and the browser app, and rebuilds each when its source changes. Ctrl-C stops both. */
import {execSync} from 'node:child_process';
import concurrently from 'concurrently';

const PORT = process.env.PORT || '3000';
const WEB_PORT = process.env.WEB_PORT || '8081';
const BUILD_SERVER =
  'rolldown -c dev/server/rolldown.config.mjs --logLevel warn';

Object.assign(process.env, {
  PORT,
  WEB_PORT,
  EXPO_PUBLIC_API_URL: `http://127.0.0.1:${PORT}`,
});

execSync(BUILD_SERVER, {stdio: 'inherit'});
console.log(`\nTallygoose: http://localhost:${WEB_PORT}\n`);

const {result} = concurrently(
  [
    {name: 'build', command: `${BUILD_SERVER} --watch`},
    {
      name: 'api',
      command: 'node --watch --watch-preserve-output server/.dev/main.js',
    },
    {
      name: 'app',
      command: `node scripts/runExpo.js start dev --web --port ${WEB_PORT}`,
    },
  ],
  {killOthersOn: ['failure'], prefixColors: 'auto'},
);
result.catch(() => {
  process.exitCode = 1;
});
