import { feedIdentifierSchema } from '@phasecrest/domain';
import { z } from 'zod';

import { postToGateway, type GatewayConnection } from './gatewayRequest';
import type { Mt5Gateway } from './mt5Gateway';

const recordsSchema = z.object({ records: z.array(z.unknown()) });
const createdAccountSchema = z.object({ login: feedIdentifierSchema, server: z.string().min(1) });
const executedSchema = z.object({ status: z.literal('executed') });
const balanceResultSchema = z.discriminatedUnion('status', [
  executedSchema,
  z.object({
    status: z.literal('refused'),
    reason: z.enum(['open_positions', 'insufficient_balance']),
  }),
]);

/** The client for the contract in docs/mt5-gateway.md. */
export function createHttpMt5Gateway(connection: GatewayConnection): Mt5Gateway {
  async function sendCommand(operation: string, command: object): Promise<void> {
    await postToGateway(connection, operation, command, executedSchema);
  }

  return {
    readRecords: async (requests) =>
      (await postToGateway(connection, 'readRecords', { requests }, recordsSchema)).records,
    createAccount: (command) =>
      postToGateway(connection, 'createAccount', command, createdAccountSchema),
    adjustBalance: (command) =>
      postToGateway(connection, 'adjustBalance', command, balanceResultSchema),
    setTradingEnabled: (command) => sendCommand('setTradingEnabled', command),
    closePositions: (command) => sendCommand('closePositions', command),
    closeAccount: (command) => sendCommand('closeAccount', command),
  };
}
