.widgets {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
  padding: 14px;
  border-radius: 20px;
  background: var(--wallpaper);
}

.widgets button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  text-align: left;
}

.widgets span {
  overflow: hidden;
  font-family: Figtree-SemiBold, sans-serif;
  font-size: 14px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.widget {
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  height: 146px;
  padding: 12px 14px;
  border-radius: 22px;
  background: #fff;
}

.widget p {
  margin: auto 0 0;
  color: var(--muted);
  font-family: Figtree-ExtraBold, sans-serif;
  font-size: 16px;
}

.widget-header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 6px;
}

.widget-header strong {
  color: var(--accent);
  font-family: Figtree-ExtraBold, sans-serif;
  font-size: 15px;
}

.widget-header mark {
  padding: 1px 7px;
  border-radius: 9px;
  background: #fee2e2;
  color: #b91c1c;
  font-size: 11px;
}

.widget-header button {
  display: grid;
  place-items: center;
  width: 30px;
  height: 30px;
  margin-left: auto;
  border-radius: 50%;
  background: var(--accent);
  color: #fff;
}

.widget-row {
  display: flex;
}

.widget-row small {
  flex: none;
  color: var(--muted);
}

.widget-row[data-overdue='true'] small {
  color: #b91c1c;
}

.widget-medium {
  grid-column: span 2;
}

.widget-medium .widget-row {
  align-items: center;
  gap: 8px;
  height: 28px;
}

.widget-medium .widget-row span {
  flex: 1;
}

.widget-medium .widget-row::before {
  width: 3px;
  height: 18px;
  border-radius: 2px;
  background: #10b981;
  content: '';
}

.widget-medium .widget-row[data-overdue='true']::before {
  background: #b91c1c;
}

.widget-small .widget-header {
  flex-wrap: wrap;
  gap: 0 8px;
}

.widget-small mark {
  order: 1;
}

.widget-small .widget-row {
  flex-direction: column;
  align-items: stretch;
  margin-top: auto;
}

.widget-small span,
.widget-lock span {
  font-family: Figtree-ExtraBold, sans-serif;
  font-size: 15px;
}

.widgets .widget-lock {
  display: grid;
  align-self: center;
  padding: 10px;
  border-radius: 14px;
  background: rgb(255 255 255 / 16%);
  color: #fff;
}

.widget-lock svg {
  vertical-align: -1px;
}
