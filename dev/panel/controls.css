.panel :where(button, select, input[type='text']) {
  box-sizing: border-box;
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--surface-variant);
  color: inherit;
  font: inherit;
}

.panel button {
  background: var(--primary-container);
  color: var(--primary);
  font:
    13px Figtree-SemiBold,
    sans-serif;
  cursor: pointer;
}

.panel button:hover {
  background: var(--primary);
  color: var(--on-primary);
}

.panel :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.panel summary {
  color: var(--on-surface-variant);
  font-size: 13px;
  cursor: pointer;
}

.panel details > :not(summary) {
  margin-top: 6px;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
  white-space: nowrap;
}

.field :is(select, input[type='text'], input[type='range']) {
  width: 126px;
  margin: 0;
  accent-color: var(--primary);
}

.field [role='switch'] {
  flex: none;
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, var(--surface) 7px, transparent 8px)
    left / 20px 20px no-repeat var(--outline);
  appearance: none;
  cursor: pointer;
}

.field [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--surface);
}

.segments a {
  padding: 6px 12px;
  border-radius: 9px;
  color: var(--on-surface-variant);
  font:
    13px/20px Figtree-SemiBold,
    sans-serif;
  text-decoration: none;
}

.segments [aria-current='true'] {
  background: var(--primary);
  color: var(--on-primary);
}
