.workbench {
  display: flex;
  justify-content: center;
  gap: 28px;
  height: 100%;
  padding-left: 28px;
  background: light-dark(#ebe3db, #0e0b0a);
  color: var(--on-surface);
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;
}

.phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 40px);
  overflow: hidden;
  border: 8px solid light-dark(#261c18, #3d322c);
  border-radius: 48px;
  background: var(--background);
  box-shadow: 0 16px 48px #0003;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  flex: 0 1 1080px;
  min-width: 0;
  padding-right: 28px;
  overflow-y: auto;
  /* Keeps a focused control above the request log. */
  scroll-padding-bottom: 170px;
}

.panel-content {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  min-height: 100%;
  padding-top: 24px;
}

.panel :is(h1, h2, h3, p) {
  margin: 0;
}

.panel :is(h1, h2, h3, strong, .value) {
  font-family: Figtree-SemiBold, sans-serif;
}

.panel h1 {
  font-size: 24px;
}

.panel h2 {
  font-size: 18px;
}

.panel h3 {
  overflow: hidden;
  font-size: 15px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.value {
  font-size: 24px;
  line-height: 32px;
}

.hint {
  color: var(--on-surface-variant);
}

.card .hint {
  font-size: 13px;
}

.notice {
  padding: 8px 10px;
  border-radius: 10px;
  background: var(--primary-container);
  font-size: 13px;
}

.row,
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.row {
  justify-content: space-between;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(250px, 1fr));
  align-items: start;
  gap: 12px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--surface);
}

.light {
  --glow: calc(var(--output) * 100%);
  background: linear-gradient(
    120deg,
    color-mix(
      in srgb,
      var(--active-gradient-start) var(--glow),
      var(--surface)
    ),
    var(--surface) 85%
  );
}

.light header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.bulb {
  flex: none;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  background: color-mix(
    in srgb,
    var(--brightness-fill) var(--glow),
    var(--surface-variant)
  );
  box-shadow: 0 0 calc(var(--output) * 20px)
    color-mix(in srgb, var(--brightness-fill) var(--glow), transparent);
}

.light-name {
  flex: 1;
  min-width: 0;
}

.light-output {
  text-align: right;
}

.light-output strong {
  font-size: 15px;
}

.log {
  position: sticky;
  bottom: 0;
  margin-top: auto;
  border: solid var(--outline-variant);
  border-width: 1px 1px 0;
  border-radius: 16px 16px 0 0;
  box-shadow: 0 -6px 20px #0000001a;
}

.log-rows {
  height: 96px;
  overflow-y: auto;
  font-size: 13px;
}

.log td {
  padding: 1px 12px 1px 0;
  vertical-align: baseline;
  white-space: nowrap;
}

.log .log-request {
  width: 100%;
  font:
    12px ui-monospace,
    monospace;
  white-space: normal;
  overflow-wrap: anywhere;
}

.log .wifi {
  color: var(--status-wifi);
}

.log .ble {
  color: var(--status-bluetooth);
}
