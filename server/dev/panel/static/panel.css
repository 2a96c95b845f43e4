:root {
  color-scheme: light dark;
  --background: light-dark(#f1f3f5, #0c1013);
  --surface: light-dark(#ffffff, #181e23);
  --surface-variant: light-dark(#e6eaee, #252d34);
  --text: light-dark(#11181c, #eceff1);
  --text-secondary: light-dark(#566069, #9ba7b1);
  --primary: light-dark(#0b7285, #4cc9de);
  --primary-container: light-dark(#ddf1f4, #11343b);
  --success: light-dark(#17753d, #4fd18b);
  --success-container: light-dark(#dff4e6, #13321f);
  --warning: light-dark(#8f5400, #ffc154);
  --warning-container: light-dark(#fff0d1, #392a0c);
  --monospace: ui-monospace, Menlo, Consolas, monospace;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 1680px;
  margin: auto;
  padding: 24px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.35 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 16px;
  margin-top: 20px;
}

@media (min-width: 900px) {
  main {
    grid-template-columns: 340px minmax(0, 1fr);
  }
}

h1 {
  flex: 1 1 auto;
  font-size: 28px;
}

h2 {
  font-size: 17px;
}

h3 {
  display: flex;
  gap: 8px;
  font-size: 13px;
}

ul {
  list-style: none;
}

code,
pre {
  font: 13px var(--monospace);
}

button,
select {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:is(button, .button):active {
  opacity: 0.7;
}

.secondary {
  color: var(--text-secondary);
  font-weight: 400;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px;
  border-radius: 22px;
  background: var(--surface);
}

.button {
  padding: 10px 18px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

.button.primary {
  background: var(--primary);
  color: var(--surface);
}

.banner {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-container);
  color: var(--warning);
}

.field {
  display: grid;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 13px;
}

.field select {
  width: 100%;
  height: 40px;
  padding: 0 10px;
  border-radius: 12px;
  background: var(--surface-variant);
  color: var(--text);
  font-size: 15px;
  text-overflow: ellipsis;
}

.field select.has-fault {
  background: var(--warning-container);
  color: var(--warning);
}

.sign-in-code {
  display: grid;
  padding: 14px;
  border-radius: 18px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 13px;
  text-align: center;
}

.sign-in-code strong {
  font: 700 44px/1.2 var(--monospace);
  letter-spacing: 0.12em;
  user-select: all;
}

.user {
  display: flex;
  justify-content: space-between;
  padding: 5px 0;
  font-size: 13px;
}

.user code {
  user-select: all;
}

.messages {
  max-height: 340px;
  overflow-y: auto;
  font-size: 13px;
}

.messages:empty::before {
  color: var(--text-secondary);
  content: attr(data-empty-text);
}

.messages summary {
  display: grid;
  padding: 7px 0;
  cursor: pointer;
}

.messages pre {
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
  white-space: pre-wrap;
}
