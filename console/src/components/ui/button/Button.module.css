.button {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  height: var(--control-height);
  padding: 0 var(--space-md);
  border: 1px solid transparent;
  border-radius: var(--radius-md);
  font: 600 var(--text-sm) var(--font-sans);
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    text-decoration: none;
  }

  &:active {
    transform: translateY(1px);
  }

  &[data-size='compact'] {
    height: 32px;
    padding: 0 var(--space-sm);
  }

  &[data-variant='primary'] {
    background: var(--color-accent);
    color: var(--color-textOnSolid);

    &:hover {
      background: var(--color-accentPressed);
    }
  }

  &[data-variant='secondary'] {
    background: var(--color-accentTint);
    color: var(--color-accent);
  }

  &[data-variant='destructive'] {
    background: var(--color-lossTint);
    color: var(--color-loss);
  }

  &:is([data-variant='secondary'], [data-variant='destructive']):hover {
    border-color: currentColor;
  }

  &[data-variant='text'] {
    background: none;
    color: var(--color-textSecondary);

    &:hover {
      background: var(--color-overlay);
    }
  }

  &[aria-disabled='true'] {
    opacity: 0.45;
    cursor: not-allowed;
  }

  &[aria-busy='true'] svg {
    animation: spin 1s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}
