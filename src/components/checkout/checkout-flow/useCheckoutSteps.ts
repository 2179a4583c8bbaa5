import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export const CHECKOUT_STEPS = ['type', 'size', 'platform', 'review'] as const;
export type CheckoutStep = (typeof CHECKOUT_STEPS)[number];

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface StepOptions {
  initialStep: CheckoutStep;
  /** What the header's button, the back gesture and Android's back action do. */
  backBehavior: 'previous_step' | 'leave' | 'ignore';
}

interface CheckoutSteps {
  step: CheckoutStep;
  openNextStep: () => void;
  restartSteps: () => void;
}

export function useCheckoutSteps({ initialStep, backBehavior }: StepOptions): CheckoutSteps {
  const navigation = useNavigation();
  const [history, setHistory] = useState([initialStep]);
  const step = history.at(-1) ?? initialStep;
  const canStepBack = backBehavior === 'previous_step' && history.length > 1;

  usePreventRemove(canStepBack || backBehavior === 'ignore', ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (canStepBack) setHistory(history.slice(0, -1));
  });

  return {
    step,
    openNextStep() {
      const nextStep = CHECKOUT_STEPS[CHECKOUT_STEPS.indexOf(step) + 1];
      if (nextStep !== undefined) setHistory([...history, nextStep]);
    },
    restartSteps: () => setHistory(['type']),
  };
}
