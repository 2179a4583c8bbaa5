.row {
  display: grid;
  grid-template-columns: 88px 1fr 52px;
  align-items: center;
  gap: var(--space-xs);
  margin-inline: calc(-1 * var(--space-xs));
  padding: var(--space-xs);
  border-radius: var(--radius-md);
  color: inherit;
  font-weight: 400;

  &:hover {
    background: var(--color-surface);
    text-decoration: none;
  }

  > :last-child {
    text-align: end;
  }
}
