/* The parts of forms/inputs.html that a form's own page and a site's pages share. */
fieldset.field {
  min-width: 0;
  padding: 0;
  border: 0;
}
.field legend {
  margin-bottom: 6px;
  padding: 0;
  font-size: 14px;
  font-weight: 500;
}
.field textarea {
  display: block;
  resize: vertical;
}
.optional {
  color: var(--secondary-text);
  font-weight: 400;
}
.options {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.option,
.field > .consent {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  cursor: pointer;
}
.option {
  padding: 6px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--field-radius, 12px);
}
.option:has(:checked) {
  border-color: var(--brand);
  box-shadow: inset 0 0 0 1px var(--brand);
}
.field > .consent {
  font-size: 15px;
  font-weight: 400;
}
.option input,
.consent input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--brand);
}
.honeypot {
  position: absolute;
  overflow: hidden;
  width: 1px;
  height: 1px;
  clip-path: inset(50%);
}
.form-success {
  padding: 24px 0;
  text-align: center;
}
.form-success svg {
  fill: none;
  stroke: var(--brand);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.form-success p {
  margin: 8px 0 0;
}
.form-success strong {
  font-size: 22px;
}
body:has(.embedded) {
  background: var(--surface);
}
.embedded .card {
  margin: 0;
  box-shadow: none;
}
