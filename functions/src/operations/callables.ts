import { deactivateProduct } from './deactivateProduct';
import { deleteExchangeRate } from './deleteExchangeRate';
import { findAccountByLogin } from './findAccountByLogin';
import { publishDocument } from './publishDocument';
import { retryCommand } from './retryCommand';
import { saveExchangeRate } from './saveExchangeRate';
import { saveProduct } from './saveProduct';

export const operationCallables = {
  deactivateProduct,
  deleteExchangeRate,
  findAccountByLogin,
  publishDocument,
  retryCommand,
  saveExchangeRate,
  saveProduct,
};
