.plot {
  display: block;
  width: 100%;
  overflow: visible;
}

.thresholdLabel {
  fill: var(--color-warning);
  font-size: var(--text-xs);
  paint-order: stroke;
  stroke: var(--color-canvas);
  stroke-width: 4px;
}
