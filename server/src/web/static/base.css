/* Tokens and elements that the customer pages and the console share. */
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('/static/fonts/ibm-plex-sans-latin-400-normal.woff2') format('woff2');
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 500 700;
  font-display: swap;
  src: url('/static/fonts/ibm-plex-sans-latin-600-normal.woff2') format('woff2');
}

:root {
  --primary: #035df9;
  --primary-tint: #e8f0ff;
  --primary-text: #0349c4;
  --primary-border: #c3d7fe;
  --success: #0b7a45;
  --success-tint: #e7f8ef;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
  --neutral: #475569;
  --neutral-tint: #eef2f6;
  --text: #111827;
  --text-secondary: #5b6b82;
  --background: #fff;
  --surface: #f8fafc;
  --border: #e2e8f0;
  --input-border: #8794a8;
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    400 15px/22px 'IBM Plex Sans',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}
h1 {
  font-size: 24px;
  line-height: 30px;
}
h2 {
  font-size: 18px;
  line-height: 24px;
}
h3 {
  font-size: 16px;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.ionicon {
  width: 1.25em;
  height: 1.25em;
  flex: none;
  fill: currentColor;
  stroke: currentColor;
}
.ionicon-fill-none {
  fill: none;
}
.ionicon-stroke-width {
  stroke-width: 32px;
}
.secondary {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}
.centered {
  text-align: center;
  text-wrap: balance;
}
.multiline {
  white-space: pre-line;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.stack.tight {
  gap: 6px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--background);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--text);
  font-size: 20px;
  font-weight: 700;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 26px;
  background: var(--primary);
  color: #fff;
  font:
    600 16px/22px 'IBM Plex Sans',
    system-ui,
    sans-serif;
  text-align: center;
  cursor: pointer;
}
.button:hover {
  text-decoration: none;
  opacity: 0.92;
}
.button:active,
.button:disabled {
  opacity: 0.6;
}
.button.outline {
  min-height: 46px;
  border-color: var(--primary-border);
  background: var(--background);
  color: var(--primary);
  font-size: 14px;
}
.button.danger {
  background: var(--danger);
}

.tone-primary {
  background: var(--primary-tint);
  color: var(--primary-text);
}
.tone-success {
  background: var(--success-tint);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.tone-neutral {
  background: var(--neutral-tint);
  color: var(--neutral);
}
.pill {
  display: inline-block;
  padding: 4px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
  white-space: nowrap;
}
.banner {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  font-size: 14px;
  line-height: 20px;
}

.badge {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 2.2em;
  height: 2.2em;
  background: var(--primary);
  color: #fff;
  font-size: 20px;
  mask: url('/static/scallop.svg') center / contain no-repeat;
}
.badge .ionicon {
  width: 1em;
  height: 1em;
}
.badge.large {
  font-size: 40px;
}
.badge.green {
  background: #15ab64;
}
.badge.orange {
  background: #f64200;
}
.badge.pink {
  background: #d946b8;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field > label,
.field > legend {
  color: var(--neutral);
  font-size: 14px;
  font-weight: 600;
}
.field-error {
  color: var(--danger);
  font-size: 13px;
  line-height: 18px;
}
input:not([type='checkbox'], [type='radio']),
select,
textarea {
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 16px;
}
input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary);
}
[aria-invalid='true'] {
  border-color: var(--danger) !important;
}

.detail-row {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 4px 0;
}
.detail-row dt {
  flex: none;
  max-width: 60%;
  color: var(--text-secondary);
}
.detail-row dd {
  min-width: 0;
  font-weight: 600;
  text-align: right;
}

.customer-page {
  max-width: 480px;
  margin: 0 auto;
  padding: 8px 16px 32px;
}
.customer-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 56px;
}
.customer-header a {
  padding: 11px 0 11px 16px;
}
.customer-footer {
  margin-top: 24px;
}
.customer-footer a {
  /* Inline padding enlarges the touch target without moving the text. */
  padding: 13px 0;
}
.status {
  align-items: center;
  padding: min(40px, 3vh) 8px 8px;
  text-align: center;
}
.status h1 {
  text-wrap: balance;
}

@media print {
  .screen-only {
    display: none !important;
  }
}
