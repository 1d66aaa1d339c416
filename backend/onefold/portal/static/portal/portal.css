.portal {
  max-width: 720px;
}

.tabs {
  display: flex;
  margin-bottom: 16px;
  padding: 4px;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(23 32 42 / 10%);
}

.tabs a {
  display: flex;
  flex: auto;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 6px;
  border-radius: 24px;
  color: var(--secondary-text);
  font-weight: 500;
  text-decoration: none;
}

.tabs [aria-current] {
  background: var(--brand);
  color: #fff;
}

.badge {
  min-width: 20px;
  border-radius: 10px;
  background: #fff0d9;
  color: #8a4b00;
  font-size: 13px;
  text-align: center;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
  color: inherit;
  text-decoration: none;
  overflow-wrap: anywhere;
}

.row + .row {
  border-top: 1px solid var(--divider);
}

.row-title {
  display: block;
  color: var(--brand);
  font-weight: 500;
}

.row:hover .row-title {
  text-decoration: underline;
}

.pill.notice {
  flex: none;
  padding: 2px 10px;
  font-size: 13px;
  font-weight: 500;
}

.composer .field {
  margin-top: 0;
}

/* The markup lists the newest message first, so the view starts scrolled to it. */
.conversation {
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  max-height: 55vh;
  overflow-y: auto;
}

.bubble {
  align-self: start;
  max-width: 85%;
  padding: 10px 14px;
  border-radius: 16px;
  background: var(--background);
}

.bubble.own {
  align-self: end;
  background: var(--brand);
  color: #fff;
}

.bubble p {
  margin: 0;
  white-space: pre-wrap;
}

.bubble:not(.own) small {
  color: var(--secondary-text);
}

#conversation + form .field {
  margin-top: 24px;
}

.pager {
  display: flex;
  gap: 12px;
  justify-content: center;
}

.button.plain {
  border: 0;
  background: none;
  color: var(--brand);
}

::file-selector-button {
  margin-inline-end: 12px;
  padding: 6px 14px;
  border: 0;
  border-radius: 16px;
  background: var(--background);
  color: var(--brand);
  font: inherit;
  font-weight: 500;
}

@media (width < 480px) {
  .card .button {
    width: 100%;
  }
}
