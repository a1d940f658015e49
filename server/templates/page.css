:root {
  color-scheme: light dark;
  --background: #f3f4f6;
  --surface: #ffffff;
  --text: #111827;
  --muted: #4b5563;
  --hairline: #e3e6eb;
  --primary: #2563eb;
  --link: #1d4ed8;
  --success: #046c4e;
  --success-container: #dcf5e9;
  --warning: #854a0b;
  --warning-container: #fef3cf;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1018;
    --surface: #161c28;
    --text: #f3f4f6;
    --muted: #bac2d0;
    --hairline: #2a3345;
    --primary: #2f6bee;
    --link: #93b8ff;
    --success: #6ee0b0;
    --success-container: #12352c;
    --warning: #f7cf6e;
    --warning-container: #392e14;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 520px;
  margin: auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    0.95rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
section,
form {
  display: grid;
  gap: 12px;
}
section {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 4px 14px #1118270d;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 4px 14px;
}
footer {
  padding: 16px;
  text-align: center;
}
h2 {
  font-size: 1.06rem;
}
strong {
  color: var(--text);
  font-weight: 600;
}

.logo {
  flex: none;
  max-width: 140px;
  height: 44px;
  border-radius: 12px;
  background: #ffffff;
  object-fit: contain;
}
.initial {
  display: grid;
  place-items: center;
  width: 44px;
  background: var(--primary);
  color: #ffffff;
  font-size: 20px;
  font-weight: 700;
}
.caption {
  color: var(--muted);
  font-size: 0.82rem;
  font-weight: 400;
}
.multiline {
  white-space: pre-line;
}
.summary {
  text-align: center;
}
.total {
  font-size: 2.6rem;
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1.2;
}
.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.lines,
.note {
  display: grid;
  gap: 6px;
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
}
.lines div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
.lines dt {
  color: var(--muted);
}
.notice {
  padding: 14px;
  border-radius: 16px;
  background: var(--warning-container);
  color: var(--warning);
  font-size: inherit;
  font-weight: 600;
  text-align: center;
}
.success {
  background: var(--success-container);
  color: var(--success);
}

.button {
  display: grid;
  place-items: center;
  min-height: 50px;
  border: 0;
  border-radius: 999px;
  background: none;
  color: var(--link);
  font:
    600 1rem system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
.copy:active {
  opacity: 0.8;
}
.filled {
  background: var(--primary);
  color: #ffffff;
  box-shadow: 0 4px 12px #2563eb38;
}
.outlined {
  border: 1px solid #838b99;
  color: var(--text);
}

.transfer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  margin-bottom: 6px;
}
.transfer > div {
  flex: 1 1 140px;
}
.qr-code {
  width: 148px;
  height: 148px;
  border: 1px solid var(--hairline);
  border-radius: 14px;
}
.large {
  justify-self: center;
  width: 212px;
  height: 212px;
}
.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 48px;
}
.copy {
  flex: none;
  width: 44px;
  height: 44px;
  margin-inline-end: -10px;
  padding: 11px;
  border: 0;
  background: none;
  cursor: pointer;
}
.copy svg {
  fill: none;
  stroke: var(--link);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
.copy:not(.copied) .copied-icon,
.copied .copy-icon {
  display: none;
}
