import { closeMt5Account } from './closeMt5Account';
import { provisionAccount } from './provisionAccount';
import { updateTradingAccess } from './updateTradingAccess';

export const accountCommands = {
  close_mt5_account: closeMt5Account,
  provision_account: provisionAccount,
  update_trading_access: updateTradingAccess,
};
