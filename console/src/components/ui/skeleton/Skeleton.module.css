.skeleton {
  display: block;
  min-width: 96px;
  border-radius: var(--radius-md);
  background: var(--color-raised);
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
