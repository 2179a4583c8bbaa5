.details {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-md);
}

.label {
  color: var(--color-textMuted);
}

.note {
  flex-basis: 100%;
  color: var(--color-textSecondary);
  overflow-wrap: anywhere;
}
