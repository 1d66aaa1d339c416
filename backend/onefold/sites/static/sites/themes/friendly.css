/* A tinted ground, centered text and round shapes. */
:root {
  --background: var(--tint);
  --alternate: var(--tint);
  --text: var(--deep);
  --divider: var(--soft);
  --radius: 32px;
  --button-radius: 32px;
  --field-radius: 16px;
  --heading-weight: 700;
  --heading-spacing: -0.015em;
}
.site-header,
.site-footer {
  border: 0;
}
.block:nth-child(even) {
  --surface: var(--tint);
  border-radius: clamp(32px, 5vw, 72px);
  background: #fff;
}
.block.hero {
  padding-top: clamp(32px, 5vw, 64px);
}
.block.hero > .container {
  grid-template-columns: minmax(0, 1fr);
}
:is(.hero, .features, .pricing, .testimonial) .intro {
  max-width: 800px;
  margin: 0 auto;
  text-align: center;
}
.hero .media {
  aspect-ratio: 5 / 4;
}
.eyebrow {
  font-size: 16px;
  letter-spacing: 0;
  text-transform: none;
}
.hero .eyebrow {
  display: inline-block;
  margin-bottom: 22px;
  padding: 5px 16px;
  border-radius: 20px;
  background: #ffe2a8;
  color: #4a3200;
  font-size: 15px;
  rotate: -2deg;
}
.item,
.panel {
  border-color: transparent;
}
.features .item {
  align-items: center;
  text-align: center;
}
.icon {
  width: 68px;
  height: 68px;
  border-radius: 58% 42% 52% 48% / 48% 56% 44% 52%;
}
.icon svg {
  width: 32px;
}
.testimonial .item {
  border-end-start-radius: 6px;
}
.faq details {
  margin-bottom: 12px;
  padding: 0 22px;
  border: 0;
  border-radius: 24px;
  background: var(--surface);
}
.banner {
  flex-direction: column;
  text-align: center;
}
@media (min-width: 800px) {
  .hero .media {
    aspect-ratio: 5 / 2;
    border-radius: 48px;
  }
}
