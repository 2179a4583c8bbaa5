import { parseArgs } from 'node:util';

import { replayRecords } from '@phasecrest/domain';

import { readReplayFile } from './replayFile';
import { formatJsonLine, formatRejections, formatTimeline } from './replayReport';
import { getErrorMessage } from '../../src/errorMessage';

function printReplay(path: string, isJsonOutput: boolean): void {
  try {
    const { account, records } = readReplayFile(path);
    const result = replayRecords(account, records);
    console.log(isJsonOutput ? formatJsonLine(result) : formatTimeline(path, result));
    if (isJsonOutput) formatRejections(path, result).forEach((line) => console.error(line));
  } catch (error) {
    console.error(`${path}: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  }
}

try {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error('At least one FILE is required');
  for (const path of positionals) printReplay(path, values.json);
} catch (error) {
  console.error(`${getErrorMessage(error)}\nUsage: npm run replay -- [--json] FILE...`);
  process.exitCode = 2;
}
