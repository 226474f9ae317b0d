aside {
  --surface: light-dark(#ffffff, #1e1c3f);
  --field: light-dark(#f1eef7, #2b2955);
  --muted: light-dark(#5d5a78, #b4b0d6);
  --primary: light-dark(#5a53a8, #ffb454);
  color: light-dark(#1c1a3a, #f3f1ff);
  font: 14px/1.3 Outfit-Regular;
  accent-color: var(--primary);

  * {
    box-sizing: border-box;
  }

  button,
  .file-button {
    position: relative;
    padding: 10px 14px;
    border: 0;
    border-radius: 999px;
    background: light-dark(#d9d4fb, #37337a);
    color: light-dark(#241c78, #e0ddff);
    font: 14px/18px Outfit-Medium;
    text-align: center;
    white-space: nowrap;
    cursor: pointer;
    &:hover {
      filter: brightness(1.08);
    }
    &:active {
      filter: brightness(0.92);
    }
    &:focus-visible,
    &:has(:focus-visible) {
      outline: 2px solid var(--primary);
      outline-offset: 2px;
    }
  }
}

.panel {
  position: fixed;
  display: flex;
  flex-direction: column;
  gap: 10px;
  overflow-y: auto;

  header {
    display: flex;
    align-items: center;
    gap: 14px;
    margin-bottom: 4px;
  }
  img {
    width: 60px;
    height: 60px;
    border-radius: 16px;
  }
  h1 {
    margin: 0;
    font: 22px Outfit-SemiBold;
  }
  p {
    margin: 0;
    color: var(--muted);
  }
  section {
    display: grid;
    gap: 10px;
    padding: 14px;
    border-radius: 20px;
    background: var(--surface);
  }
  label:not([class]),
  .reading {
    display: grid;
    gap: 3px;
    color: var(--muted);
    font-size: 13px;
  }
  output,
  select,
  [type="datetime-local"] {
    color: light-dark(#1c1a3a, #f3f1ff);
    font: 15px Outfit-Regular;
  }
  select,
  [type="datetime-local"] {
    width: 100%;
    min-width: 0;
    height: 38px;
    padding: 0 10px;
    border: 0;
    border-radius: 10px;
    background: var(--field);
  }
  .primary {
    padding: 14px;
    background: var(--primary);
    color: light-dark(#ffffff, #3a2100);
    font: 16px Outfit-SemiBold;
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    > * {
      flex: 1 1 26%;
    }
  }
  .file-button input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
  .fields {
    grid-template-columns: 1fr 1fr;
  }
  .readings {
    grid-template-columns: minmax(0, 1fr) 56px 50px 80px;
    align-items: start;
  }
  .clock-form {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 96px;
    align-items: end;
    gap: 8px;
  }
  .checkbox {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 24px;
  }
  .message {
    padding: 10px 14px;
    border-radius: 14px;
    background: var(--surface);
    overflow-wrap: anywhere;
    &[role="alert"] {
      background: light-dark(#ffe0db, #5a1f2b);
      color: light-dark(#6b120c, #ffdad6);
    }
  }
}

@media (width >= 860px) {
  .panel {
    top: var(--phone-top);
    left: calc(50% + 24px);
    width: 386px;
    height: var(--phone-height);
    justify-content: safe center;
  }
  .panel-toggle,
  .panel .checkbox:has([name="hasSystemBars"]) {
    display: none;
  }
}

@media (width < 860px) {
  .panel {
    inset: auto 0 0;
    max-height: 55dvh;
    padding: 12px;
    border-radius: 24px 24px 0 0;
    background: light-dark(#e9e6f0, #09081a);
    box-shadow: 0 -8px 30px #0006;
    &[data-open="false"],
    header {
      display: none;
    }
  }
  aside .panel-toggle {
    position: fixed;
    top: 30%;
    right: 0;
    padding: 12px 0;
    border-radius: 8px 0 0 8px;
    font-size: 12px;
    line-height: 16px;
    writing-mode: vertical-rl;
  }
}
