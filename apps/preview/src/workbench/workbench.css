.workbench {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 0 32px;
  background: #d9d6e2;
  color: #1d1b2e;
  font:
    15px/20px AtkinsonHyperlegibleNext_400Regular,
    system-ui,
    sans-serif;
}
.workbench :is(h1, h2, p, ul) {
  margin: 0;
}
.workbench button {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.workbench h1 {
  font:
    28px/36px Literata_600SemiBold,
    serif;
}
.workbench h2 {
  font:
    17px/24px Literata_600SemiBold,
    serif;
}

.phone-frame {
  position: relative;
  flex: none;
  padding: 11px;
  border-radius: 58px;
  background: #000;
}
.phone-frame iframe {
  display: block;
  border: 0;
  border-radius: 47px;
}
.workbench .background-cover {
  position: absolute;
  inset: 11px;
  padding: 48px;
  border-radius: 47px;
  background: #3a3690;
  color: #fff;
  font-size: 20px;
  line-height: 28px;
}

.panel {
  flex: 0 1 800px;
  box-sizing: border-box;
  max-height: 100vh;
  padding: 24px 0;
  overflow-y: auto;
}
.control-groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(360px, 1fr));
  gap: 12px;
  margin-top: 16px;
}
.control-group {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px 20px 20px;
  border-radius: 24px;
  background: #fffefb;
}
.control-group:last-child {
  grid-column: 1 / -1;
}
.control-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  white-space: nowrap;
}

.segments,
.actions {
  display: flex;
  gap: 4px;
}
.segments {
  gap: 0;
  padding: 3px;
  border-radius: 12px;
  background: #ede8de;
}
.segments button {
  padding: 5px 10px;
  border-radius: 9px;
  background: none;
}
.segments button[aria-pressed='true'] {
  background: #3a3690;
  color: #fff;
}
.actions button {
  padding: 8px 10px;
  border-radius: 12px;
  background: #e6e4fa;
  color: #3a3690;
}
.workbench :is(.actions button, .notification):hover {
  filter: brightness(0.95);
}

.hint {
  color: #4b485c;
}
.readout {
  color: #3a3690;
  font-size: 20px;
  line-height: 28px;
}
.notification {
  display: grid;
  padding: 10px 14px;
  border-radius: 16px;
  background: #fde8cf;
  text-align: left;
}
.notification small {
  color: #7a3a00;
}
.outputs {
  padding-left: 18px;
  overflow-wrap: anywhere;
}
.workbench .outputs :is(a, button) {
  padding: 0;
  background: none;
  color: #3a3690;
  text-decoration: underline;
}
