import { feedIdentifierSchema, type TradingAccount } from '@phasecrest/domain';
import { z } from 'zod';

import type { Mt5Gateway } from '../adapters/mt5Gateway';

export const LOGINS_PER_REQUEST = 500;

const recordLoginSchema = z.compile(z.object({ login: feedIdentifierSchema }));

/** Makes one gateway request and returns each login's unvalidated records in the response's order. */
export async function fetchRecords(
  gateway: Mt5Gateway,
  accounts: TradingAccount[],
): Promise<Map<string, unknown[]>> {
  const requests = accounts.flatMap(({ login, feedCursor }) =>
    login === null ? [] : { login, cursor: feedCursor },
  );
  const rawRecordsByLogin = new Map(requests.map(({ login }): [string, unknown[]] => [login, []]));
  for (const rawRecord of await gateway.readRecords(requests)) {
    const login = recordLoginSchema.safeParse(rawRecord).data?.login;
    if (login !== undefined) rawRecordsByLogin.get(login)?.push(rawRecord);
  }
  return rawRecordsByLogin;
}
