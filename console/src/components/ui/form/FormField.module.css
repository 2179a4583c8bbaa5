.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xxs);
}

.label {
  font-weight: 600;
}

.input {
  width: 100%;
  min-height: var(--control-height);
  padding: var(--space-xs) var(--space-sm);
  border: 1px solid var(--color-borderInput);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  color: var(--color-textPrimary);
  resize: vertical;

  &::placeholder {
    color: var(--color-textMuted);
  }

  &:focus-visible {
    outline-offset: -1px;
  }

  &[data-monospace='true'] {
    font-family: var(--font-mono);
    word-spacing: normal;
  }

  &[aria-invalid='true'] {
    border-color: var(--color-loss);
    outline-color: var(--color-loss);
  }
}

.message {
  color: var(--color-textMuted);
  font-size: var(--text-xs);

  &[role='alert'] {
    color: var(--color-loss);
  }
}

.checkbox {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  cursor: pointer;

  input {
    flex-shrink: 0;
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--color-accent);
  }
}

.search {
  display: flex;
  gap: var(--space-xs);
  width: min(400px, 100%);
}
