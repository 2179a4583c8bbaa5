import { render, screen } from '@testing-library/react-native';

import { CalculationCard } from './CalculationCard';
import {
  createBreachEvidence,
  MAX_DRAWDOWN_EVIDENCE,
} from '../../../../packages/domain/src/testing/breachFixtures';
import { TWO_STEP_RULES } from '../../../../packages/domain/src/testing/feedFixtures';

function renderCard(evidence = createBreachEvidence()) {
  render(<CalculationCard evidence={evidence} rules={TWO_STEP_RULES} />);
}

test('lists the amounts from the day start to the equity', () => {
  renderCard();

  expect(screen.getAllByText(/^-?\$/).map(({ props }) => props.children)).toEqual([
    '$10,000.00',
    '-$500.00',
    '$9,500.00',
    '$9,800.00',
    '-$310.00',
    '$9,490.00',
  ]);
});

test('a max drawdown breach names its own rate', () => {
  renderCard(MAX_DRAWDOWN_EVIDENCE);

  expect(screen.getByText('Max drawdown, 10%')).toBeOnTheScreen();
});

test('explains that equity exactly at the limit is a breach', () => {
  renderCard(createBreachEvidence({ equityCents: 950_000 }));

  expect(screen.getByText(/exactly at the limit/)).toBeOnTheScreen();
});

test('says when the day start was estimated', () => {
  renderCard(createBreachEvidence({ isDayStartEstimated: true }));

  expect(screen.getByText('The day start is an estimate')).toBeOnTheScreen();
});
