/* Forms and filters. */
.field-grid {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 16px 0;
}
.field-grid:not(:has(.field)) {
  display: none;
}
.field-grid > * {
  grid-column: 1 / -1;
}
fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 6px;
  padding: 0;
}
textarea {
  min-height: 94px;
  line-height: 22px;
  resize: vertical;
  field-sizing: content;
}
:is(input, select, textarea) {
  scroll-margin-block: 40px 180px;
}
:is(input:not([type='checkbox'], [type='radio']), select, textarea):focus-visible {
  outline-offset: -1px;
}
[aria-invalid='true']:focus-visible {
  outline-color: var(--danger);
}
.field.select select {
  padding-right: 40px;
  background-image: url('/static/chevron.svg');
  background-position: right 14px center;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}
input::file-selector-button {
  margin: -6px 12px -6px -6px;
  padding: 8px 14px;
  border: 0;
  border-radius: 18px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font: inherit;
  font-size: 14px;
  font-weight: 600;
}
.field input.code-input {
  font-size: 22px;
  font-weight: 600;
  letter-spacing: 3px;
  text-transform: uppercase;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.radios .choices:has(.caption) {
  flex-direction: column;
  flex-wrap: nowrap;
}
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 8px 16px 8px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  font-weight: 600;
  cursor: pointer;
}
.choice .caption {
  display: block;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: #f3f7ff;
}

.form-footer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  scroll-margin-bottom: 24px;
}
.form-footer.sticky {
  position: sticky;
  bottom: 0;
  padding: 12px 0 calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--background);
  scroll-margin-bottom: 0;
}
.form-footer .button {
  flex: 1 1 auto;
  min-height: 52px;
  font-size: 16px;
}
.form-footer .banner {
  width: 100%;
}
.form-footer .banner a {
  display: inline-block;
  color: inherit;
  text-decoration: underline;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.filters .field {
  flex: 1 1 180px;
}
.filters .field.date {
  flex: 1 1 210px;
  flex-direction: row;
  align-items: center;
  padding-left: 16px;
  border-radius: 23px;
  background: #f1f5f9;
}
.filters .field.date label {
  flex: none;
}
.filters .field:not(.date) > label {
  position: absolute;
  clip-path: inset(50%);
}
.filters .field.search {
  position: relative;
  flex: 3 1 220px;
}
.filters .field :is(input, select) {
  min-width: 0;
  height: 46px;
  min-height: 0;
  padding-block: 0;
  border-color: transparent;
  border-radius: 23px;
  background-color: #f1f5f9;
  text-overflow: ellipsis;
}
.filters .field.search input {
  padding-left: 42px;
}
.filters .search .ionicon {
  position: absolute;
  top: 14px;
  left: 16px;
  color: var(--text-secondary);
}
::placeholder {
  color: var(--text-secondary);
}

@media (min-width: 700px) {
  .field-grid {
    column-gap: 16px;
  }
  .span-2 {
    grid-column: span 2;
  }
  .span-3 {
    grid-column: span 3;
  }
  .field-grid.card {
    padding: 20px;
  }
  .console .form-footer .button {
    flex: none;
    min-width: 140px;
  }
  .filters .field:not(.search) {
    max-width: 320px;
  }
}

/* A transfer's result asks for a reason only when it failed. */
.form:has([value='paid']):not(:has([value='failed']:checked)) .field:has([name='reason']) {
  display: none;
}

/* Closing a departure asks for a new date and slot only when its sales are moved. */
.form:has([name='resolution']):not(:has([value='move']:checked)) :is(.date, .select) {
  display: none;
}
