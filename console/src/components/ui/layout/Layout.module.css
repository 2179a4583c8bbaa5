.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: var(--space-md);
}

.splitView {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 400px;
  align-items: start;
  gap: var(--space-md);

  @media (width < 960px) {
    grid-template-columns: minmax(0, 1fr);
  }
}
