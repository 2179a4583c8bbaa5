.sum {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  padding: var(--space-sm);
  border-radius: var(--radius-sm);
  background: var(--color-surface);

  > :last-child {
    padding-top: var(--space-xs);
    border-top: 1px solid var(--color-borderStrong);
  }
}
