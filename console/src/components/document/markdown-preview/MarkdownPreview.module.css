.preview {
  display: flex;
  flex-direction: column;
  gap: var(--space-xxs);
  min-width: 0;
}

.content {
  /* A zero basis makes the preview as tall as the editor beside it. */
  flex: 1 1 0px;
  min-height: 220px;
  padding: var(--space-md) var(--space-lg);
  overflow: auto;
  border: 1px solid var(--color-borderSubtle);
  border-radius: var(--radius-md);
  color: var(--color-textSecondary);
  overflow-wrap: anywhere;

  &[data-full-height='true'] {
    flex-basis: auto;
    max-width: 90ch;
  }

  > * {
    margin-block: 0 var(--space-sm);
  }

  :is(h1, h2, h3, h4, strong, th) {
    color: var(--color-textPrimary);
  }

  :is(h1, h2, h3, h4):not(:first-child) {
    margin-top: var(--space-lg);
  }

  h1 {
    font-size: var(--text-xl);
  }

  h2 {
    font-size: var(--text-lg);
  }

  h3 {
    font-size: var(--text-md);
  }

  a {
    text-decoration: underline;
  }

  :is(ul, ol) {
    padding-left: var(--space-xl);
  }

  code {
    font-family: var(--font-mono);
    white-space: pre-wrap;
  }

  blockquote {
    margin-inline: 0;
    padding-left: var(--space-sm);
    border-left: 2px solid var(--color-accent);
  }

  hr {
    border: 0;
    border-top: 1px solid var(--color-borderStrong);
  }

  table {
    width: 100%;
    border-collapse: collapse;
  }

  :is(th, td) {
    padding: var(--space-xs);
    border: 1px solid var(--color-borderStrong);
    text-align: start;
  }
}
