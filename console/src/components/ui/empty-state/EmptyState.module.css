.emptyState {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-xxxl) var(--space-md);
  text-align: center;
}

.icon {
  display: flex;
  padding: var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--color-accentTint);
  color: var(--color-accent);
}

.title {
  font-size: var(--text-md);
  font-weight: 600;
}

.message {
  max-width: 56ch;
  color: var(--color-textMuted);
  overflow-wrap: anywhere;
}
