import { OUTCOME_FEED_NAMES, playOutcomeFeed } from './playOutcomeFeed';
import { getErrorMessage } from '../../functions/src/errorMessage';
import { PORTS } from '../addresses';
import { createControlClients, STACK_FAKE_URLS } from '../fakes/controlClients';
import { createDevServices } from '../functions/createDevServices';
import { isPortInUse } from '../stack/prerequisites';

const USAGE = `Usage: npm run feed -- <${OUTCOME_FEED_NAMES.join('|')}> <login>
An account's MT5 login is on its Credentials screen.`;

async function runFeedCommand([feedArgument, login]: string[]): Promise<void> {
  const feedName = OUTCOME_FEED_NAMES.find((name) => name === feedArgument?.toLowerCase());
  if (feedName === undefined || login === undefined) throw new Error(USAGE);
  if (!(await isPortInUse(PORTS.mt5)))
    throw new Error(`No fake MT5 server listens on port ${PORTS.mt5}. Start "npm run dev" first.`);

  const context = { ...createControlClients(STACK_FAKE_URLS), services: createDevServices() };
  await playOutcomeFeed(context, feedName, login.trim());
  console.log(`Playing "${feedName}" on login ${login}. The outcome shows within a minute.`);
}

runFeedCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
