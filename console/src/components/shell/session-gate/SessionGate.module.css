.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  max-width: var(--page-width);
  margin-inline: auto;
  padding: var(--space-xl) var(--space-xl) var(--space-xxxl);
}

/* The delay keeps the panel from flashing when the session is restored quickly. */
.loading {
  animation: appear 200ms 800ms backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
