.topBar {
  border-bottom: 1px solid var(--color-borderSubtle);
}

.content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-md);
  max-width: var(--page-width);
  margin-inline: auto;
  padding: var(--space-sm) var(--space-xl);
}

.navigation {
  display: flex;
  flex-wrap: wrap;
}

.link {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  height: 36px;
  padding: 0 var(--space-sm);
  border-radius: var(--radius-md);
  color: var(--color-textSecondary);

  &:hover {
    color: var(--color-textPrimary);
    text-decoration: none;
  }

  &[aria-current='page'] {
    background: var(--color-accentTint);
    color: var(--color-accent);
  }
}

.count {
  min-width: 18px;
  padding: 0 var(--space-xxs);
  border-radius: var(--radius-pill);
  background: var(--color-accent);
  color: var(--color-textOnSolid);
  font-size: var(--text-xs);
  text-align: center;
}

.session {
  display: flex;
  flex: 1 1 160px;
  align-items: center;
  justify-content: end;
  gap: var(--space-xxs);
  min-width: 0;
  margin-right: calc(-1 * var(--space-sm));
}

.email {
  overflow: hidden;
  color: var(--color-textMuted);
  font-size: var(--text-xs);
  text-overflow: ellipsis;
  white-space: nowrap;
}
