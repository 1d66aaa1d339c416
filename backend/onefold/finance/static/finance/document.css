.overview {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 24px;
  align-items: center;
  justify-content: space-between;
}

.overview > div {
  min-width: 0;
}

.overview h1 {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  align-items: center;
  font-size: 18px;
  line-height: 1.6;
}

.overview p {
  margin: 0;
}

.amount {
  font-size: 36px;
  font-weight: 500;
  line-height: 1.2;
}

.actions {
  display: grid;
  gap: 8px;
}

.amount.void {
  color: var(--secondary-text);
  text-decoration: line-through;
}

.status {
  display: inline-block;
  padding: 2px 12px;
  border-radius: 12px;
  background: #e3f2fd;
  color: #0d47a1;
  font-size: 13px;
  vertical-align: 2px;
}

.status.paid {
  background: #e3f4e4;
  color: #1b5e20;
}

.status.overdue {
  background: #ffe9ea;
  color: var(--error);
}

.status.void {
  background: var(--divider);
  color: var(--text);
}

.caption,
.lines th {
  margin: 0 0 2px;
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: 500;
}

.parties {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  column-gap: 24px;
  margin-bottom: 8px;
}

.parties p,
.remark p {
  margin: 0 0 16px;
}

strong {
  font-weight: 500;
}

.rich-text {
  margin-bottom: 24px;
}

.rich-text img {
  max-width: 100%;
}

.rich-text pre {
  white-space: pre-wrap;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th {
  font-weight: 400;
  text-align: start;
}

.lines :is(th, td) {
  padding: 12px 0;
  border-bottom: 1px solid var(--divider);
  vertical-align: top;
}

.description {
  width: 100%;
  overflow-wrap: anywhere;
}

.description .secondary {
  font-size: 13px;
}

table tr .number.number {
  padding-inline-start: 24px;
  text-align: end;
  white-space: nowrap;
}

.compact-detail {
  display: none;
}

.totals {
  max-width: 380px;
  margin-block: 12px 24px;
  margin-inline-start: auto;
}

.totals :is(th, td) {
  padding: 4px 0;
  color: var(--secondary-text);
}

.total :is(th, td) {
  color: var(--text);
  font-size: 20px;
  font-weight: 500;
}

.decline {
  margin-top: 16px;
}

.decline summary {
  padding: 12px 0;
  color: var(--brand);
  cursor: pointer;
}

@media (width < 600px) {
  .actions,
  #response .button {
    width: 100%;
  }

  .detail {
    display: none;
  }

  .compact-detail {
    display: flex;
    flex-wrap: wrap;
    column-gap: 12px;
  }

  .amount {
    font-size: 30px;
  }

  .totals {
    font-size: 14px;
  }

  .total :is(th, td) {
    font-size: 17px;
  }
}
