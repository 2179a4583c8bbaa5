.track,
.fill {
  display: block;
  height: 8px;
  border-radius: var(--radius-pill);
}

.track {
  overflow: hidden;
  background: var(--color-overlay);
}

.fill {
  background: var(--tone-color);
  transition: width 260ms;
}
