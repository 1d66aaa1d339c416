.facts {
  display: grid;
  grid-template-columns: auto 1fr;
  margin: 8px 0 16px;
}

.facts > * {
  margin: 0;
  padding: 12px 0;
  border-bottom: 1px solid var(--divider);
}

.facts dt {
  color: var(--secondary-text);
}

.facts dd {
  font-weight: 500;
  text-align: end;
}
