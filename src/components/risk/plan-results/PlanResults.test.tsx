import { calculateRiskPlan } from '@phasecrest/domain';
import { render, screen } from '@testing-library/react-native';

import { PlanResults } from './PlanResults';
import { createTradingAccount } from '../../account/testing/accountFixtures';

/** Plans trades that risk 100 on a day that started at `equityCents`. */
function renderResults(equityCents: number) {
  const account = createTradingAccount({ equityCents, dayStartEquityCents: equityCents });
  const plan = calculateRiskPlan(account, { riskCents: 10_000, rewardCents: 20_000 });
  render(<PlanResults plan={plan} />);
}

test('says how many losses fail the account', () => {
  renderResults(1_000_000);

  expect(screen.getByText('$500.00 left. 5 losses fail the account.')).toBeOnTheScreen();
});

test('says when not even one loss fits', () => {
  renderResults(910_000);

  expect(screen.getByText('$100.00 left. One loss fails the account.')).toBeOnTheScreen();
});

test("says when max drawdown fails the account before today's count is reached", () => {
  renderResults(915_000);

  expect(screen.getByLabelText(/^Before today's limit: 4\./)).toHaveTextContent(
    /max drawdown comes first/,
  );
});

test('says that open profit above the target does not count yet', () => {
  renderResults(1_090_000);

  expect(screen.getByText(/It counts when no trade is open/)).toBeOnTheScreen();
});
