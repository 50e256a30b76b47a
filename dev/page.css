:root {
  color-scheme: light dark;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

.date-time-input {
  position: relative;

  input {
    position: absolute;
    inset: 0;
    box-sizing: border-box;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }

  &:focus-within > div > div {
    outline: auto;
  }
}

.system-prompt {
  width: 260px;
  overflow-wrap: anywhere;
  border: 1px solid GrayText;
  border-radius: 12px;
  font: 14px Inter;

  form {
    display: grid;
    gap: 8px;
  }

  button {
    min-height: 44px;
    font: inherit;
  }
}

.dev-panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10000;
  max-height: 90vh;
  overflow: auto;
  translate: -50%;
  border-radius: 0 0 8px 8px;
  background: #111827;
  color: #f9fafb;
  color-scheme: dark;
  font: 13px Inter;

  &[open] {
    width: min(340px, 100vw);
  }

  summary {
    padding: 0 10px;
    font-size: 10px;
    line-height: 14px;
    text-align: center;
    cursor: pointer;
  }

  fieldset {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    min-width: 0;
    margin: 8px;
    border: 1px solid #374151;
    border-radius: 8px;
  }

  button,
  select,
  input {
    max-width: 100%;
    font: inherit;
  }
}
