/* Near black, with large type and square edges. */
:root {
  color-scheme: dark;
  --background: #0c0d10;
  --alternate: #0c0d10;
  --surface: #16181d;
  --text: #f6f7f9;
  --secondary-text: #b1b7c2;
  --divider: #2c3038;
  --outline: #767e8c;
  --error: #ff9d99;
  --brand: var(--bright);
  --on-brand: #0c0d10;
  --radius: 4px;
  --button-radius: 4px;
  --field-radius: 4px;
  --heading-weight: 900;
  --heading-spacing: -0.035em;
}
.block + .block {
  border-top: 1px solid var(--divider);
}
.block.hero > .container {
  grid-template-columns: minmax(0, 1fr);
}
.block.hero .intro {
  max-width: 1040px;
}
h1,
.headline {
  font-size: clamp(42px, 7.4vw, 104px);
  line-height: 0.98;
}
h2 {
  font-size: clamp(32px, 4.2vw, 56px);
  line-height: 1.04;
}
.hero.has-media .lead {
  max-width: 640px;
  margin-top: 28px;
}
.hero .media {
  aspect-ratio: 3 / 2;
}
.eyebrow {
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-weight: 500;
}
.features .items {
  gap: 2px;
}
.features .item {
  border: 0;
  border-radius: 0;
}
.icon {
  width: 40px;
  height: 40px;
  margin-bottom: 32px;
  background: none;
  color: var(--brand);
}
.icon svg {
  width: 40px;
  stroke-width: 1.4;
}
.item-title {
  font-size: 24px;
  letter-spacing: -0.02em;
}
.testimonial .item {
  padding-block: 0;
  border-width: 0;
  border-inline-start: 3px solid var(--brand);
  border-radius: 0;
  background: none;
}
blockquote {
  font-size: clamp(20px, 2vw, 26px);
  font-weight: 500;
  line-height: 1.35;
}
blockquote::before {
  display: none;
}
.banner {
  --brand: #0c0d10;
  --on-brand: #fff;
  --secondary-text: #0c0d10;
  background: var(--bright);
}
@media (min-width: 800px) {
  .hero .media {
    aspect-ratio: 5 / 2;
  }
}
.testimonial .items {
  gap: 40px;
}
