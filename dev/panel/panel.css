.panel {
  --accent: #047857;
  --border: #d5dbd7;
  --muted: #5b6472;
  display: flex;
  flex: 0 1 712px;
  flex-wrap: wrap;
  align-content: start;
  align-items: start;
  gap: 12px;
  min-width: 320px;
  padding-block: var(--screen-margin);
  overflow-y: auto;
  color: #111827;
  font-size: 13px;
}

.panel-column {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  min-width: 0;
}

.panel-section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 20px;
  background: #fff;
}

.panel-section h2 {
  margin: 0;
  color: var(--accent);
  font-family: Figtree-ExtraBold, sans-serif;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel-section :is(small, .panel-list time, code) {
  color: var(--muted);
}

.panel :where(small) {
  font-size: 12px;
}

.panel :where(button, input, select) {
  border: 1px solid var(--border);
  border-radius: 10px;
  background: #f9faf9;
  color: inherit;
  font: inherit;
  accent-color: var(--accent);
}

.panel :where(button, .panel-form input) {
  padding: 7px 10px;
}

.panel :where(select) {
  padding: 3px 6px;
}

.panel button:enabled {
  cursor: pointer;
}

.panel button:disabled {
  opacity: 0.45;
}

.panel .panel-primary {
  border-color: var(--accent);
  background: var(--accent);
  color: #fff;
}

.panel .panel-icon {
  display: flex;
  padding: 4px;
}

.panel-clock {
  font-family: Figtree-ExtraBold, sans-serif;
  font-size: 24px;
}

.panel-clock small {
  font-family: Figtree-Medium, sans-serif;
  font-size: 13px;
}

.panel-row,
.panel-buttons,
.panel-form,
.panel-list li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-buttons button,
.panel-form input {
  flex: auto;
  min-width: 0;
}

.panel-list {
  max-height: 168px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}

.panel-list:empty::before {
  color: var(--muted);
  content: 'None';
}

.panel-list li {
  padding: 3px 0;
}

.panel-list span,
.notification span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel :is(li, .notification) small {
  display: block;
}

.panel output,
.notification {
  padding: 10px;
  border-radius: 14px;
  background: #d1fae5;
}

.notification .notification-body {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 0 0 10px;
  border: 0;
  background: none;
  font-size: 15px;
  text-align: left;
}

.notification img {
  width: 32px;
}
