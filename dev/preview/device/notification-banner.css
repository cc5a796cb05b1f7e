.notification-tray {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
  max-height: 80vh;
  overflow-y: auto;
}

.notification-banner {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: 20px;
  background: CanvasText;
  color: Canvas;
  font:
    15px/22px Inter,
    system-ui,
    sans-serif;
}

.notification-banner button {
  flex: auto;
  min-height: 44px;
  padding: 8px 12px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.notification-banner button:first-child {
  flex-basis: 100%;
  font-weight: 500;
  text-align: start;
  white-space: pre-line;
}
