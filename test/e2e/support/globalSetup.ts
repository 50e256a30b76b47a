import {createTemporaryDatabase} from '../../../dev/server/temporaryDatabase';
import {
  buildApi,
  startApiServer,
  startWebServer,
} from '../../support/appServers';

/** With `BASE_URL` and `API_URL` set, the tests use that running `npm run dev` instead. */
export default async function startServers() {
  if (process.env.BASE_URL) {
    return;
  }
  const [webServer] = await Promise.all([startWebServer(), buildApi()]);
  const database = await createTemporaryDatabase();
  const apiServer = await startApiServer(database.url);
  process.env.BASE_URL = webServer.url;
  process.env.API_URL = apiServer.url;
  return async () => {
    webServer.stop();
    await apiServer.stop();
    await database.dropDatabase();
  };
}
