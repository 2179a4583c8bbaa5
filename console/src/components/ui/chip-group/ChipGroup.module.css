.group {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}

.chip {
  height: 32px;
  padding: 0 var(--space-sm);
  border: 1px solid var(--color-borderStrong);
  border-radius: var(--radius-pill);
  background: none;
  color: var(--color-textSecondary);
  font-weight: 600;
  cursor: pointer;

  &:hover {
    background: var(--color-raised);
  }

  &[aria-pressed='true'] {
    border-color: var(--color-accent);
    background: var(--color-accentTint);
    color: var(--color-accent);
  }
}

.count {
  margin-left: var(--space-xs);
  font: 500 var(--text-xs) var(--font-mono);
}
