/* The colours, spacing and radii are those of the app's theme. */
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --card: #f6f6fc;
  --border: #dfdfec;
  --header: #37349b;
  --primary: #37349b;
  --on-primary: #ffffff;
  --accent: #37349b;
  --text: #12152b;
  --text-secondary: #585c75;
  --danger: #c22525;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1226;
    --card: #191d33;
    --border: #2b3050;
    --header: #0f1226;
    --primary: #5551d6;
    --accent: #b3b0ff;
    --text: #f5f6ff;
    --text-secondary: #a9adc6;
    --danger: #ff8f8f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.4;
  overflow-wrap: break-word;
}

header {
  background: var(--header);
  border-bottom: 1px solid var(--border);
}

.brand,
main {
  max-width: 28rem;
  margin-inline: auto;
  padding: 24px 16px;
}

.brand {
  color: var(--on-primary);
  font-size: 1.75rem;
  font-weight: 700;
}

h1 {
  font-size: 1.375rem;
}

.subtitle {
  margin-top: 4px;
  color: var(--text-secondary);
}

form {
  display: grid;
  gap: 16px;
  margin-top: 24px;
}

label {
  display: block;
  margin-bottom: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid var(--border);
  background: var(--card);
  color: inherit;
}

input[readonly] {
  background: none;
  color: var(--text-secondary);
  text-overflow: ellipsis;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

button {
  margin-top: 8px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.field p {
  margin-top: 4px;
  font-size: 0.875rem;
}

.hint {
  color: var(--text-secondary);
}

.error {
  color: var(--danger);
}

.banner {
  padding: 12px;
  border: 1px solid;
  border-radius: 12px;
}
