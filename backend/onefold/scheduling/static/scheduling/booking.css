.summary {
  margin-bottom: 16px;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--divider);
}

.summary p {
  margin: 8px 0 0;
}

.summary .host {
  margin: 0 0 2px;
  font-weight: 500;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.facts li {
  display: flex;
  gap: 8px;
  overflow-wrap: anywhere;
}

.facts strong {
  font-weight: 500;
}

.facts li::before,
.arrow::before {
  flex: none;
  width: 20px;
  height: 24px;
  background: currentcolor;
  content: '';
  mask: var(--icon) center / contain no-repeat;
}

.facts li::before {
  color: var(--secondary-text);
}

.picker {
  display: grid;
  gap: 16px 40px;
}

.picker h2 {
  display: flex;
  flex: 1;
  align-items: center;
  min-height: 48px;
  margin: 0;
  font-size: 16px;
}

.month {
  display: flex;
}

.days {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

.days th {
  padding: 8px 0;
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: 400;
}

.days td {
  padding: 2px 0;
}

.day,
.arrow {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  max-width: 100%;
  height: 44px;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: 22px;
  background: none;
  color: var(--secondary-text);
  font: inherit;
  text-decoration: none;
}

span.arrow {
  opacity: 0.35;
}

[dir='rtl'] .arrow {
  scale: -1 1;
}

:is(a, button):is(.day, .arrow) {
  color: var(--brand);
  font-weight: 500;
  cursor: pointer;
}

:is(a, button).day {
  /* The transparent border separates adjacent days without shrinking their touch targets. */
  border: 2px solid transparent;
  background: color-mix(in srgb, var(--brand) 9%, var(--surface)) padding-box;
  color: color-mix(in srgb, var(--brand) 80%, var(--text));
}

:is(a, button):is(.day, .arrow):hover {
  box-shadow: inset 0 0 0 2px var(--brand);
}

:is(a, button).day[aria-current] {
  background-color: var(--brand);
  color: #fff;
}

#times {
  outline: 0;
}

.times-zone {
  margin: -12px 0 12px;
  font-size: 13px;
}

.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(88px, 1fr));
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.times .button {
  width: 100%;
  padding: 8px 4px;
  border-radius: 12px;
}

.zone {
  display: grid;
  grid-template-columns: minmax(0, 320px) auto;
  justify-content: start;
  gap: 0 8px;
  margin-top: 24px;
}

.zone label {
  grid-column: 1 / -1;
}

.actions {
  display: grid;
  gap: 8px;
  margin-top: 24px;
}

.honeypot {
  position: absolute;
  overflow: hidden;
  width: 1px;
  height: 1px;
  clip-path: inset(50%);
}

.receipt {
  margin-top: 16px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
}

.receipt .facts {
  flex-direction: column;
}

.time {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M12 3a9 9 0 1 0 .01 0M12 7v5l3 2'/%3E%3C/svg%3E");
}

.date {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M4 6h16v14H4zM4 10h16M8 3v4M16 3v4'/%3E%3C/svg%3E");
}

.location {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M12 21s7-7 7-11a7 7 0 0 0-14 0c0 4 7 11 7 11M12 8a2 2 0 1 0 .01 0'/%3E%3C/svg%3E");
}

.person {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M12 4a4 4 0 1 0 .01 0M4 21c0-7 16-7 16 0'/%3E%3C/svg%3E");
}

.video {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M3 7h12v10H3zM15 11l6-3v8l-6-3'/%3E%3C/svg%3E");
}

.previous {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M15 6l-6 6 6 6'/%3E%3C/svg%3E");
}

.next {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M9 6l6 6-6 6'/%3E%3C/svg%3E");
}

@media (width >= 720px) {
  .picker {
    grid-template-columns: 1fr 1fr;
  }
}

@media (width < 420px) {
  .wide .card {
    padding: 20px 10px;
  }
  .wide .card :is(.summary, h2, .times-zone, .zone) {
    padding-inline: 6px;
  }
}
