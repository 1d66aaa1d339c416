/* White, with tinted bands and soft shadows. */
.hero:first-child {
  background: radial-gradient(60% 90% at 90% 0, var(--soft), transparent), var(--tint);
}
.hero .media {
  border-radius: 28px;
  box-shadow: 0 30px 60px -30px var(--deep);
}
.hero .eyebrow {
  display: inline-block;
  margin-bottom: 22px;
  padding: 6px 14px;
  border: 1px solid var(--soft);
  border-radius: 20px;
  background: #fff;
  font-size: 14px;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}
:is(.features, .pricing, .testimonial) .intro {
  margin: 0 auto;
  text-align: center;
}
.item,
.panel {
  box-shadow: 0 12px 32px -20px rgb(20 27 36 / 25%);
}
.icon {
  background: var(--soft);
  color: var(--deep);
}
.banner {
  background: linear-gradient(120deg, var(--strong), var(--deep));
}
