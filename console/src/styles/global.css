@import '@fontsource/plus-jakarta-sans/400.css';
@import '@fontsource/plus-jakarta-sans/600.css';
@import '@fontsource/plus-jakarta-sans/700.css';
@import '@fontsource/jetbrains-mono/500.css';

:root {
  --font-sans: 'Plus Jakarta Sans', system-ui, sans-serif;
  --font-mono: 'JetBrains Mono', ui-monospace, monospace;
  --control-height: 40px;
  --page-width: 1360px;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-canvas);
  color: var(--color-textPrimary);
  font: 400 var(--text-sm) / 1.5 var(--font-sans);
  /* Ligatures would change how an address or reference such as "0x" or "->" reads. */
  font-variant-ligatures: none;
  word-spacing: 0.08em;
}

h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}

strong {
  font-weight: 600;
}

button,
input,
select,
textarea {
  font: inherit;
  word-spacing: inherit;
}

a {
  color: var(--color-accent);
  font-weight: 600;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

svg {
  flex-shrink: 0;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

/* An element with `data-tone` gives its styles a foreground and the tint that it contrasts with. */
[data-tone='neutral'] {
  --tone-color: var(--color-textMuted);
  --tone-tint: var(--color-raised);
}

[data-tone='accent'] {
  --tone-color: var(--color-accent);
  --tone-tint: var(--color-accentTint);
}

[data-tone='profit'] {
  --tone-color: var(--color-profit);
  --tone-tint: var(--color-profitTint);
}

[data-tone='loss'] {
  --tone-color: var(--color-loss);
  --tone-tint: var(--color-lossTint);
}

[data-tone='warning'] {
  --tone-color: var(--color-warning);
  --tone-tint: var(--color-warningTint);
}

[data-tone='info'] {
  --tone-color: var(--color-info);
  --tone-tint: var(--color-infoTint);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
