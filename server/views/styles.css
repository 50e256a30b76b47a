:root {
  color-scheme: light dark;
  --header: #4f46e5;
  --primary: #4f46e5;
  --accent: #4f46e5;
  --background: #f8fafc;
  --surface: #ffffff;
  --border: #e5e7eb;
  --text: #1f2937;
  --secondary-text: #646b78;
  --flagged: #92400e;
  --flagged-tint: #fef3c7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #312e81;
    --primary: #5b54e8;
    --accent: #a5b4fc;
    --background: #0f1221;
    --surface: #1a1e32;
    --border: #2f354d;
    --text: #f1f5f9;
    --secondary-text: #a3adc2;
    --flagged: #fcd34d;
    --flagged-tint: #3a2a0c;
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 16px;
  background: var(--header);
  color: #ffffff;
  font-size: 1.25rem;
}

header svg {
  width: 44px;
}

main {
  max-width: 28rem;
  margin: 0 auto;
  padding: 0 16px;
}

section {
  margin: 16px 0;
  padding: 4px 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

h1 {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.3;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

a {
  color: var(--accent);
}

/* Each of these holds one span per language. The one that differs from the page's language comes second, smaller. */
h1,
h2,
p,
.button {
  display: flex;
  flex-direction: column;
  margin: 16px 0;
}

html[lang='en'] main [lang='zh'],
html[lang='zh'] main [lang='en'] {
  order: 1;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 400;
  line-height: 1.5;
}

.button {
  --secondary-text: currentColor;
  justify-content: center;
  min-height: 28px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.7;
}

.primary {
  border: none;
  background: var(--primary);
  color: #ffffff;
}

.notice {
  --secondary-text: currentColor;
  padding: 12px 20px;
  border-radius: 12px;
  background: var(--flagged-tint);
  color: var(--flagged);
}

.link {
  padding: 12px;
  border-radius: 8px;
  background: var(--background);
  font:
    0.875rem/1.5 ui-monospace,
    monospace;
  -webkit-user-select: all;
  user-select: all;
}
