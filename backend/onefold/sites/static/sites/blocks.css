.block,
.page-title {
  padding: var(--section-space) 0;
}
.block:nth-child(odd),
.page-title {
  background: var(--alternate);
}
.block > .container {
  display: grid;
  gap: clamp(28px, 4vw, 56px);
  grid-template-columns: minmax(0, 1fr);
}
.intro {
  max-width: 720px;
}
.eyebrow {
  margin-bottom: 14px;
  color: var(--brand);
  font-size: 13px;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.lead {
  color: var(--secondary-text);
  font-size: clamp(17px, 1.5vw, 20px);
}
* + .lead,
.lead p + p {
  margin-top: 18px;
}
.detail {
  color: var(--secondary-text);
  font-size: 16px;
}
.actions {
  margin-top: 32px;
}
.media {
  overflow: hidden;
  border-radius: var(--radius);
}
.media > *,
.image img {
  display: block;
  width: 100%;
  height: auto;
}
.hero .media {
  aspect-ratio: 10 / 9;
  background: var(--soft);
}
.hero .media > * {
  height: 100%;
  object-fit: cover;
}
.hero:not(.has-media) .intro {
  max-width: 860px;
  margin: 0 auto;
  text-align: center;
}
.text:not(.has-media) > .container {
  max-width: 800px;
}
.image img {
  max-height: 80vh;
  border-radius: var(--radius);
  object-fit: cover;
}
.image figcaption {
  margin-top: 12px;
  color: var(--secondary-text);
  font-size: 15px;
  text-align: center;
}
.items {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  justify-content: center;
}
.item {
  position: relative;
  display: flex;
  flex: 1 1 290px;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
}
.items:has(> :nth-child(4):last-child) > .item {
  flex-basis: 400px;
}
.item,
.panel {
  padding: clamp(22px, 2.6vw, 36px);
  border: 1px solid var(--divider);
  border-radius: var(--radius);
  background: var(--surface);
}
.item-title {
  font-size: 21px;
  line-height: 1.3;
}
.icon {
  width: 52px;
  height: 52px;
  margin-bottom: 14px;
}
.icon svg {
  width: 26px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.testimonial .item {
  max-width: 800px;
}
blockquote {
  flex: 1;
  font-size: clamp(18px, 1.6vw, 21px);
  line-height: 1.5;
}
blockquote::before {
  content: '“' / '';
  display: block;
  height: 44px;
  color: var(--brand);
  font:
    700 72px/1 Georgia,
    serif;
}
.testimonial figcaption {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-top: 18px;
  line-height: 1.35;
}
.testimonial figcaption strong {
  display: block;
}
.avatar {
  width: 44px;
  height: 44px;
  border-radius: 50%;
  font-weight: 600;
}
.pricing .item {
  max-width: 548px;
}
.pricing .highlighted {
  border-color: var(--brand);
  box-shadow: 0 0 0 1px var(--brand);
}
.badge {
  position: absolute;
  top: -14px;
  inset-inline-end: 24px;
  padding: 3px 12px;
  border-radius: var(--button-radius);
  background: var(--brand);
  color: var(--on-brand);
  font-size: 13px;
  font-weight: 600;
}
.price {
  font-size: 34px;
  line-height: 1.2;
}
.checklist {
  flex: 1;
  margin: 12px 0 20px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
  font-size: 16px;
}
.checklist li {
  display: flex;
  gap: 14px;
  padding: 5px 0;
}
.checklist li::before,
summary::after {
  content: '';
  flex: none;
  width: 7px;
  height: 13px;
  margin: 4px 0 0 4px;
  border: solid var(--brand);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
details {
  border-bottom: 1px solid var(--divider);
}
details:first-child {
  border-top: 1px solid var(--divider);
}
summary {
  display: flex;
  gap: 20px;
  justify-content: space-between;
  padding: 20px 4px 20px 0;
  font-size: 18px;
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  width: 10px;
  height: 10px;
}
[open] summary::after {
  margin-top: 10px;
  rotate: 225deg;
}
details p {
  padding-bottom: 22px;
}
.panel:only-child {
  grid-column: 1 / -1;
  width: 100%;
  max-width: 600px;
  margin: 0 auto;
}
.banner {
  --brand: #fff;
  --on-brand: var(--deep);
  --secondary-text: #fff;
  display: flex;
  flex-wrap: wrap;
  gap: 28px 48px;
  align-items: center;
  justify-content: space-between;
  padding: clamp(28px, 5vw, 72px);
  border-radius: var(--radius);
  background: var(--strong);
  color: var(--brand);
}
.banner .actions {
  margin: 0;
}
.fill-brand {
  fill: var(--color);
}
.fill-deep {
  fill: var(--deep);
}
.fill-mid {
  fill: var(--mid);
}
.fill-soft {
  fill: var(--soft);
}
.fill-paper {
  fill: #fff;
}
.fill-sun {
  fill: #ffc65c;
}
[class^='stroke-'] {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.stroke-brand {
  stroke: var(--color);
}
.stroke-deep {
  stroke: var(--deep);
}
.stroke-mid {
  stroke: var(--mid);
}
.stroke-paper {
  stroke: #fff;
}
.stroke-sun {
  stroke: #ffc65c;
}
@media (min-width: 800px) {
  :is(.hero, .text).has-media > .container {
    grid-template-columns: 1.1fr 1fr;
    align-items: center;
  }
  :is(.form, .faq, .booking) > .container:has(> .intro) {
    grid-template-columns: 1fr 1.3fr;
    align-items: start;
  }
  :is(.form, .faq, .booking) .intro {
    position: sticky;
    top: 48px;
  }
}
