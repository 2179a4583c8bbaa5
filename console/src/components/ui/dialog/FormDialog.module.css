.dialog {
  width: 560px;
  padding: var(--space-xl);
  border: 1px solid var(--color-borderStrong);
  border-radius: var(--radius-xl);
  background: var(--color-surface);
  color: inherit;

  &::backdrop {
    background: var(--color-backdrop);
  }
}

.title {
  margin-bottom: var(--space-xxs);
  font-size: var(--text-lg);
}

.message {
  color: var(--color-textSecondary);
}

.summary {
  padding: var(--space-md);
  border: 1px solid var(--color-borderSubtle);
  border-radius: var(--radius-md);
  background: var(--color-canvas);
}
