:root {
  color-scheme: light dark;
  --accent: light-dark(#1d4ed8, #93b4ff);
  --danger: light-dark(#b42318, #ff9b91);
  --muted: light-dark(#555c68, #a7aebb);
  --border: light-dark(#d5d9e0, #3a3f48);
  font:
    16px/1.5 system-ui,
    sans-serif;
}
body {
  max-width: 36rem;
  margin: 2rem auto;
  padding: 0 1rem;
}

header,
li {
  display: flex;
  align-items: center;
  gap: 0.5rem;
}

h1,
li span {
  flex: 1;
  margin: 0;
}

h2 {
  margin: 0 0 0.5rem;
  font-size: 1.1rem;
}

section {
  padding: 1rem 0;
  border-top: 1px solid var(--border);
}

p,
small,
ul:empty {
  color: var(--muted);
}

code {
  color: CanvasText;
  white-space: nowrap;
  user-select: all;
}

label,
small {
  display: block;
}

label,
li {
  padding: 0.5rem 0;
}

ul {
  margin: 0;
  padding: 0;
}

ul:empty::before {
  content: 'Nobody is here yet.';
}

button,
::file-selector-button {
  min-height: 44px;
  padding: 0 1rem;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: none;
  font: inherit;
  cursor: pointer;
}

.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: Canvas;
}

.danger {
  color: var(--danger);
}

[data-state='waiting'] [name='remove'],
[data-state='admitted'] :is([name='admit'], [name='deny']) {
  display: none;
}
