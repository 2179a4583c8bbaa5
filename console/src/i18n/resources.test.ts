import { callableContracts, COMMON_ERROR_CODES } from '@phasecrest/domain';
import { expect, test } from 'vitest';

import { englishResources } from './resources';

test('every refusal of an operator callable has a text', () => {
  const refusalCodes = Object.values(callableContracts)
    .filter(({ access }) => access === 'operator')
    .flatMap(({ errorCodes }) => errorCodes);
  const untranslatedCodes = [...COMMON_ERROR_CODES, ...refusalCodes].filter(
    (code) => !(code in englishResources.errors),
  );
  expect(untranslatedCodes).toEqual([]);
});
