import { parseFeedRecord } from '@phasecrest/domain';

import dailyLossBreach from './daily-loss-breach.json';
import pass from './pass.json';
import trading from './trading.json';
import warning from './warning.json';
import type { Feed } from '../fakes/mt5/FeedPlayer';

const RAW_FEEDS = { 'daily-loss-breach': dailyLossBreach, pass, trading, warning };

export function loadFeed(name: keyof typeof RAW_FEEDS): Feed {
  const [firstRecord, ...laterRecords] = RAW_FEEDS[name].map((rawRecord, index) => {
    const { record, rejectionReason } = parseFeedRecord(rawRecord);
    if (record === null) throw new Error(`Record ${index} of ${name}.json: ${rejectionReason}`);
    return record;
  });
  if (firstRecord === undefined) throw new Error(`${name}.json has no records`);
  return [firstRecord, ...laterRecords];
}
