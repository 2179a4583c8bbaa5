.toast {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  width: 100%;
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-borderStrong);
  border-radius: var(--radius-lg);
  background: var(--color-overlay);
  font-family: var(--font-sans);

  svg {
    display: block;
  }

  &[data-type='success'] svg {
    color: var(--color-profit);
  }

  &[data-type='error'] svg {
    color: var(--color-loss);
  }
}
