.secondary {
  color: var(--color-textSecondary);
  overflow-wrap: anywhere;
}

.caption {
  display: block;
  color: var(--color-textMuted);
  font-size: var(--text-xs);
  font-weight: 400;
  overflow-wrap: anywhere;
}

.figure,
.code {
  font-family: var(--font-mono);
  font-weight: 500;
  word-spacing: normal;
}

.figure {
  white-space: nowrap;
}

.code {
  overflow-wrap: anywhere;
}

:is(.secondary, .caption, .figure, .code)[data-tone] {
  color: var(--tone-color);
}
