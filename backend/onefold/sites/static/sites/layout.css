/* The frame of every page. themes.py sets the palette, and a theme overrides these tokens. */
:root {
  --background: #fff;
  --alternate: var(--tint);
  --surface: #fff;
  --text: #141b24;
  --secondary-text: #4f5a67;
  --divider: #e1e6ec;
  --outline: #7b8794;
  --error: #b71c1c;
  --brand: var(--strong);
  --on-brand: #fff;
  --radius: 20px;
  --button-radius: 12px;
  --field-radius: 12px;
  --heading-weight: 700;
  --heading-spacing: -0.025em;
  --section-space: clamp(52px, 7vw, 104px);
}
* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 17px/1.6 var(--body-font);
  overflow-wrap: anywhere;
  text-wrap: pretty;
}
main {
  flex: 1;
}
h1,
h2,
h3,
p,
ul,
figure,
blockquote {
  margin: 0;
  padding: 0;
}
ul {
  list-style: none;
}
h1,
h2,
.item-title,
.price,
.identity,
.site-footer strong {
  font-family: var(--heading-font);
  font-weight: var(--heading-weight);
  letter-spacing: var(--heading-spacing);
}
h1,
.headline {
  font-size: clamp(36px, 5vw, 64px);
  line-height: 1.08;
  text-wrap: balance;
}
h2 {
  font-size: clamp(28px, 3.2vw, 42px);
  line-height: 1.15;
  text-wrap: balance;
}
a {
  color: inherit;
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 3px;
}
.container {
  max-width: 1200px;
  margin: 0 auto;
  padding: 0 clamp(20px, 4vw, 40px);
}
.preview {
  padding: 8px 20px;
  background: #fff0d9;
  color: #6d3b00;
  font-size: 14px;
  text-align: center;
}
.site-header {
  border-bottom: 1px solid var(--divider);
}
.site-header .container {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
  padding-block: 14px;
}
.identity {
  display: flex;
  /* A long name moves the button to the next row before it breaks inside a word. */
  flex: 1 1 min-content;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  font-size: 19px;
  line-height: 1.2;
  overflow-wrap: break-word;
}
.identity > span {
  min-width: 0;
}

.identity img {
  width: auto;
  max-width: 120px;
  height: 40px;
  object-fit: contain;
}
.monogram,
.avatar,
.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--button-radius);
  background: var(--brand);
  color: var(--on-brand);
}
nav {
  display: flex;
  flex-wrap: wrap;
  order: 1;
  gap: 0 24px;
  width: 100%;
  font-size: 15px;
  font-weight: 500;
}
nav a {
  padding: 10px 0;
  color: var(--secondary-text);
}
nav a:hover,
nav [aria-current] {
  color: var(--text);
  text-decoration: underline 2px var(--brand);
  text-underline-offset: 8px;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 54px;
  padding: 10px 28px;
  border: 1.5px solid var(--brand);
  border-radius: var(--button-radius);
  background: var(--brand);
  color: var(--on-brand);
  font: 600 16px/1.3 var(--body-font);
  text-align: center;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.1);
}
.button:disabled {
  opacity: 0.6;
  cursor: not-allowed;
}
.button.small {
  min-height: 44px;
  padding: 6px 18px;
  font-size: 15px;
}
.button.outlined,
.button.small {
  background: none;
  color: var(--brand);
}
.button.full {
  width: 100%;
}
.field {
  margin: 0 0 18px;
}
.field > label {
  display: block;
  margin-bottom: 6px;
  font-size: 14px;
  font-weight: 500;
}
.field :is(input:not([type='checkbox'], [type='radio']), textarea) {
  width: 100%;
  min-height: 50px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--field-radius);
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.option {
  font-size: 15px;
}
.field [aria-invalid='true'] {
  outline: 1px solid var(--error);
}
.field-error {
  margin-top: 4px;
  color: var(--error);
  font-size: 14px;
}
.notice {
  margin-bottom: 18px;
  padding: 12px 16px;
  border-radius: var(--field-radius);
  background: #ffe9ea;
  color: #b71c1c;
  font-size: 15px;
}
.site-footer {
  padding: 40px 0;
  border-top: 1px solid var(--divider);
}
.site-footer .container {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 40px;
  justify-content: space-between;
}
.site-footer p {
  color: var(--secondary-text);
  font-size: 15px;
}
/* The themes' tight headings suit Latin letters only. `html` outranks the themes' selectors. */
html:is(:lang(ar), :lang(ja), :lang(zh)) :is(h1, h2, .headline) {
  letter-spacing: 0;
  line-height: 1.3;
  word-break: auto-phrase;
}

html:is(:lang(ja), :lang(zh)) :is(h1, .headline) {
  font-size: clamp(32px, 4.4vw, 56px);
}

/* Letter spacing disconnects Arabic letters, and the script has no italic. */
html:lang(ar) :is(.eyebrow, .button, .identity, .item-title, blockquote) {
  font-style: normal;
  letter-spacing: 0;
}

html:lang(ar) .eyebrow {
  font-family: inherit;
}

@media (max-width: 799px) {
  html:is(:lang(de), :lang(nl)) :is(h1, h2, .headline, .item-title) {
    hyphens: auto;
  }
}

@media (min-width: 800px) {
  nav {
    order: 0;
    width: auto;
    max-width: 60%;
    margin-inline-end: 12px;
  }
  .site-footer p {
    text-align: end;
  }
}
@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
