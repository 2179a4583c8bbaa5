.header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: var(--space-md);
}

.heading {
  flex: 1 1 320px;
  min-width: 0;
}

.parentLink {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xxs);
  margin-left: calc(-1 * var(--space-xxs));
  color: var(--color-textMuted);
}

.title {
  margin-right: var(--space-xxs);
  outline: none;
  font-size: var(--text-xl);
  overflow-wrap: anywhere;
}

.description {
  color: var(--color-textMuted);
}
