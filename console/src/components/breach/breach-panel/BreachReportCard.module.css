/* One column beside a ticket, and two on the wider account page. */
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-items: start;
  gap: var(--space-md) var(--space-xl);
}

.heading {
  display: flex;
  flex-direction: column;
}
