.objectives {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: var(--space-md) var(--space-xxl);
}

.objective {
  display: flex;
  flex-direction: column;
  gap: var(--space-xxs);
}
