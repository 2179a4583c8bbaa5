.tile {
  display: flex;
  flex-direction: column;
  padding: var(--space-md);
  border: 1px solid var(--color-borderSubtle);
  border-radius: var(--radius-md);
  color: inherit;
  font-weight: 400;

  &[data-highlighted='true'] {
    background: linear-gradient(150deg, var(--color-accentTint), var(--color-canvas) 70%);
  }

  &[href]:hover {
    border-color: var(--color-accent);
    text-decoration: none;
  }
}

.label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--color-textSecondary);
}

.value {
  font: 500 var(--text-xl) / 1.6 var(--font-mono);
}
