.picker {
  padding: 4px 0;
  font:
    16px Figtree-SemiBold,
    sans-serif;
}

.picker button {
  display: grid;
  place-items: center;
  min-width: 36px;
  height: 36px;
  padding: 0;
  border: 0;
  border-radius: 18px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.picker-row {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-left: 8px;
}

.picker-row > :first-child {
  flex: 1;
}

.picker-row button {
  min-width: 44px;
  color: var(--accent);
}

.picker-row input {
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#eef0f2, #273f32);
  color: inherit;
  font: inherit;
}

.picker-row input::-webkit-calendar-picker-indicator {
  display: none;
}

.picker-grid {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  place-items: center;
  margin: 4px 0 8px;
  font-family: Figtree-Medium, sans-serif;
}

.picker-grid span {
  padding-bottom: 4px;
  color: light-dark(#5b6472, #9ca3af);
  font-size: 12px;
  text-transform: uppercase;
}

.picker-grid [aria-pressed='true'] {
  background: var(--accent);
  color: light-dark(#fff, #0b110d);
  font-family: Figtree-ExtraBold, sans-serif;
}
