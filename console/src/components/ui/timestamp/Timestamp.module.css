.timestamp {
  color: var(--color-textSecondary);
  white-space: nowrap;
}
