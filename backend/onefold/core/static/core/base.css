:root {
  --brand: #1565c0;
  --background: #f4f6f9;
  --surface: #fff;
  --text: #17202a;
  --secondary-text: #5a6572;
  --divider: #e3e8ee;
  --outline: #7b8794;
  --error: #b71c1c;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3 {
  margin: 0 0 8px;
  font-weight: 500;
  line-height: 1.25;
  text-wrap: balance;
}

:is(h1, h2, h3):lang(ja) {
  word-break: auto-phrase;
}

:is(h1, h2):is(:lang(de), :lang(nl)) {
  hyphens: auto;
}

h1 {
  font-size: clamp(22px, 6vw, 24px);
}

h2 {
  font-size: 18px;
}

a {
  color: var(--brand);
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.masthead {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: center;
  padding: 32px 16px 24px;
  font-size: 20px;
  font-weight: 500;
  line-height: 1.25;
  text-align: center;
  overflow-wrap: anywhere;
}

.logo {
  max-width: 160px;
  max-height: 48px;
}

.narrow,
.wide {
  max-width: 480px;
  margin: 0 auto;
  padding: 0 16px 48px;
}

.wide {
  max-width: 880px;
}

.card {
  margin-bottom: 16px;
  padding: 24px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(23 32 42 / 10%);
}

.card > p:first-child {
  margin-top: 0;
}

.card > :last-child {
  margin-bottom: 0;
}

.centered {
  text-align: center;
}

.outcome {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M5 13l4 4L19 7'/%3E%3C/svg%3E");
  display: inline-flex;
  padding: 16px;
  margin-bottom: 12px;
  border-radius: 50%;
  background: #e3f4e4;
  color: #1b5e20;
}

.outcome.cancelled {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M6 6l12 12M18 6L6 18'/%3E%3C/svg%3E");
  background: #ffe9ea;
  color: var(--error);
}

.outcome::before {
  width: 32px;
  height: 32px;
  background: currentcolor;
  content: '';
  mask: var(--icon) center / contain no-repeat;
}

.secondary {
  color: var(--secondary-text);
}

.field {
  margin: 16px 0;
}

.field > label {
  display: block;
  margin-bottom: 4px;
  font-size: 14px;
  font-weight: 500;
}

.field :is(input:not([type='checkbox'], [type='radio']), select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field select:not([multiple], [size]) {
  --arrow-side: right;
  padding-inline-end: 40px;
  background: var(--surface) no-repeat var(--arrow-side) 16px center
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='10' height='5'%3E%3Cpath d='m0 0 5 5 5-5z' fill='%235a6572'/%3E%3C/svg%3E");
  appearance: none;
}

[dir='rtl'] .field select:not([multiple], [size]) {
  --arrow-side: left;
}

.field [aria-invalid='true'] {
  outline: 1px solid var(--error);
}

.field-error {
  margin: 4px 0 0;
  color: var(--error);
  font-size: 13px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 24px;
  border: 1px solid var(--brand);
  border-radius: 24px;
  background: var(--brand);
  color: #fff;
  font: inherit;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.92);
}

.button.outlined {
  border-color: var(--outline);
  background: var(--surface);
  color: var(--brand);
}

.button.destructive {
  border-color: var(--error);
  background: var(--error);
}

.button.full {
  width: 100%;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: #e3f2fd;
  color: #0d47a1;
}

main > .notice:first-child {
  margin-top: 0;
}

.notice.success {
  background: #e3f4e4;
  color: #1b5e20;
}

.notice.warning {
  background: #fff0d9;
  color: #8a4b00;
}

.notice.error {
  background: #ffe9ea;
  color: var(--error);
}
