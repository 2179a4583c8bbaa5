.notice {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-md);
  background: var(--tone-tint);
}

.icon {
  color: var(--tone-color);
}

.text {
  flex: 1;
  overflow-wrap: anywhere;
}
