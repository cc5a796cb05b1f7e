.preview-frame,
.login-menu {
  --canvas: light-dark(#f3f4f7, #131317);
  --card: light-dark(#ffffff, #18181c);
  --border: light-dark(#e4e4e9, #2d2d35);
  --text: light-dark(#18181b, #f7f7f9);
  --muted: light-dark(#4b4b55, #c4c4cd);
  --brand: light-dark(#1740c4, #8fa9ff);
  color: var(--text);
  font:
    500 14px/1.5 Inter,
    system-ui,
    sans-serif;
}
.preview-frame a,
.login-menu a,
.login-menu summary {
  color: var(--brand);
  font-weight: 700;
  line-height: 44px;
  cursor: pointer;
}

.preview-frame {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  background: var(--canvas);
  color-scheme: light dark;
}
.preview-frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.preview-panel {
  display: none;
  width: 300px;
  max-height: 100%;
  overflow-y: auto;
}
.preview-panel h1 {
  margin: 0;
  font-size: 24px;
  font-weight: 800;
}
.preview-panel p {
  color: var(--muted);
}
.preview-panel nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin-top: 8px;
}

@media (min-width: 800px) {
  .preview-frame iframe {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #2d2d35;
    border-radius: 32px;
    box-shadow: 0 24px 48px rgb(15 26 74 / 16%);
  }
  .preview-panel {
    display: block;
  }
}

.test-logins {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}
.test-logins:disabled {
  opacity: 0.5;
}
.test-logins button {
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: var(--muted);
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.test-logins button:hover {
  border-color: var(--brand);
}
.test-logins strong {
  display: block;
  color: var(--text);
}

.login-menu details {
  position: fixed;
  top: 7px;
  right: 20px;
  padding: 0 12px;
  border: 1px dashed var(--brand);
  border-radius: 16px;
  background: var(--card);
  text-align: right;
}
