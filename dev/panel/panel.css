#panel {
  color: #111827;
  font:
    13px/1.4 system-ui,
    sans-serif;

  section {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-bottom: 10px;
    padding: 12px 14px;
    border-radius: 12px;
    background: #fff;
  }

  h2,
  p,
  label,
  output,
  article {
    box-sizing: border-box;
    width: 100%;
    margin: 0;
  }

  h2 {
    font-size: 13px;
  }

  p,
  output,
  code {
    color: #4b5563;
    overflow-wrap: anywhere;
  }

  article p,
  code {
    display: block;
    max-height: 72px;
    overflow: auto;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 26px;
  }

  article {
    padding: 8px 10px;
    border-radius: 8px;
    background: #f3f4f6;
  }

  article:first-of-type {
    background: #e3f6eb;
  }

  article button {
    margin: 4px 4px 0 0;
  }

  button,
  select,
  input:not([type='checkbox']) {
    max-width: 100%;
    padding: 4px 10px;
    border: 1px solid #d1d5db;
    border-radius: 8px;
    background: #fff;
    color: inherit;
    font: inherit;
  }

  label > select,
  label > input:not([type='checkbox']) {
    box-sizing: border-box;
    width: 170px;
  }

  button {
    cursor: pointer;
  }

  input {
    accent-color: #007a3d;
  }

  .attachment {
    color: #007a3d;
    font-weight: 600;
  }
}

.desk #panel {
  width: 350px;
  height: min(864px, 100vh - 24px);
  overflow-y: auto;

  .drawer-handle {
    display: none;
  }
}

body:not(.desk) #panel {
  .drawer {
    position: fixed;
    inset: 0 0 auto;
    z-index: 10000;
    box-sizing: border-box;
    max-height: 100%;
    padding: 10px 10px 0;
    overflow-y: auto;
    background: #d9dee5;
  }

  .drawer-handle {
    width: 100%;
    margin-bottom: 10px;
  }

  .closed {
    inset: 0 calc(50% - 32px) auto;
    padding: 0;
    background: none;
  }

  .closed .drawer-handle {
    display: block;
    height: 12px;
    margin: 0;
    border: 0;
    border-radius: 0 0 8px 8px;
    background: #8a93a166;
  }

  .closed > :not(.drawer-handle),
  .peeking .sections,
  .peeking article:not(:first-of-type) {
    display: none;
  }
}
