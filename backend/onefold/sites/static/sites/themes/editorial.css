/* Cream paper, hairlines and an arched picture. */
:root {
  --background: #faf7f1;
  --alternate: #f3eee4;
  --surface: #fffdf9;
  --text: #211d18;
  --secondary-text: #5b544a;
  --divider: #d9d1c2;
  --outline: #857c6e;
  --radius: 0;
  --button-radius: 0;
  --field-radius: 0;
  --heading-weight: 400;
  --heading-spacing: -0.02em;
}
.hero:first-child,
.page-title {
  background: none;
}
.hero .media {
  aspect-ratio: 1;
  border-radius: 300px 300px 0 0;
}
.hero .eyebrow::after {
  content: '';
  display: inline-block;
  width: 48px;
  margin-inline-start: 14px;
  border-top: 1px solid;
  vertical-align: middle;
}
.eyebrow {
  font-weight: 500;
  letter-spacing: 0.18em;
}
.button,
.button.small {
  font-size: 13px;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.monogram {
  border: 1px solid;
  border-radius: 50%;
  background: none;
  color: var(--brand);
}
.block:nth-child(odd):not(:first-child) {
  background: none;
}
.block:nth-child(even) {
  background: var(--alternate);
}
:is(.features, .testimonial) .items {
  gap: 32px 48px;
}
:is(.features, .testimonial) .item {
  padding: 26px 0 0;
  border-width: 1px 0 0;
  border-color: var(--text);
  background: none;
}
.icon {
  width: 34px;
  height: 34px;
  background: none;
  color: var(--brand);
}
.icon svg {
  width: 34px;
  stroke-width: 1.1;
}
.item-title {
  font-size: 24px;
}
blockquote {
  font: italic clamp(20px, 2vw, 26px) / 1.45 var(--heading-font);
}
summary {
  font: 20px/1.4 var(--heading-font);
}
.banner {
  flex-direction: column;
  outline: 1px solid rgb(255 255 255 / 35%);
  outline-offset: -12px;
  padding-block: clamp(48px, 6vw, 88px);
  background: var(--deep);
  text-align: center;
}
