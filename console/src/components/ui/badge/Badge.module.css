.badge {
  display: inline-block;
  padding: 2px var(--space-xs);
  border-radius: var(--radius-pill);
  background: var(--tone-tint);
  color: var(--tone-color);
  font: 600 var(--text-xs) / 1.5 var(--font-sans);
  white-space: nowrap;
}
