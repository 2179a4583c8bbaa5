.actions {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(170px, 1fr));
  gap: var(--space-xs);

  &:empty {
    display: none;
  }
}
