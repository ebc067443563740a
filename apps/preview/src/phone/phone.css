/* A desktop browser reports 0 for env(safe-area-inset-*), so an element that asks for them gets a phone's values. */
[style*='safe-area-inset-top'] {
  padding: 50px 0 30px !important;
}

.phone,
.phone * {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field, or around a heading that takes the screen reader's focus. */
.phone :is(input, textarea, [tabindex='-1']) {
  outline: none;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  pointer-events: none;
  color: #000;
}

.system-bars.dark {
  color: #fff;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 50px;
  padding: 0 26px 0 40px;
  font:
    600 16px system-ui,
    sans-serif;
}

/* Generated content, so that a query for the app's text never matches the status bar. */
.status-bar span::before {
  content: attr(data-time);
}

.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.browser-picker {
  align-self: center;
  margin: 16px 0;
  padding: 14px 20px;
  border: 0;
  border-radius: 12px;
  background: rgb(118 118 128 / 16%);
  font:
    26px system-ui,
    sans-serif;
}

/* A drag across a chart selects no text on a phone. */
svg {
  user-select: none;
}
