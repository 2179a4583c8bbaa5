.thread {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  margin: 0;
  padding: 0;
  list-style: none;
}

.message {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  padding: var(--space-md);
  border: 1px solid var(--color-borderSubtle);
  border-radius: var(--radius-md);

  &[data-author='trader'] {
    margin-right: var(--space-xxxl);
    background: var(--color-surface);
  }

  &[data-author='operator'] {
    margin-left: var(--space-xxxl);
    background: var(--color-accentTint);
  }
}

.text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.screenshot {
  align-self: start;
  max-width: 100%;
  padding: 0;
  border: 0;
  background: none;
  color: var(--color-accent);
  font-size: var(--text-xs);
  font-weight: 600;
  text-align: start;
  cursor: zoom-out;

  img {
    display: block;
    max-width: 100%;
    margin-bottom: var(--space-xxs);
    border: 1px solid var(--color-borderStrong);
    border-radius: var(--radius-md);
  }

  &[aria-expanded='false'] {
    cursor: zoom-in;

    img {
      max-height: 180px;
    }
  }
}
