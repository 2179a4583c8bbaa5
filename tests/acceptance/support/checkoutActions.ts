import { pressButton, pressControl } from './userActions';

/** Goes from Home to the summary of the 2-step challenge of size `sizeName`. */
export async function openCheckoutSummary(sizeName = '$10,000') {
  await pressButton('Buy challenge');
  await pressControl('radio', /^2-step/);
  await pressButton('Continue');
  await pressControl('radio', sizeName);
  await pressButton('Continue');
  await pressControl('radio', /^MetaTrader 5/);
  await pressButton('Continue');
}

export function acceptTerms() {
  return pressControl('checkbox', /^I accept/);
}

export async function chargeTestCard(cardName = /^Approved card/) {
  await pressControl('radio', cardName);
  await pressButton(/^Charge/);
}
