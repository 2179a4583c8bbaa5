.page {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: var(--space-md);
  background: radial-gradient(60% 50% at 50% 0, var(--color-accentTint), var(--color-canvas));
}

.panel {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  width: min(420px, 100%);
  padding: var(--space-xxl);
  border: 1px solid var(--color-borderSubtle);
  border-radius: var(--radius-xl);
  background: var(--color-canvas);
}

.title {
  font-size: var(--text-xl);
}
