/* A table on a wide screen and on paper; a list of cards on a phone. */
.table-section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.table-section > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  margin-top: 4px;
  break-after: avoid;
}
table {
  width: 100%;
  border-collapse: collapse;
}
tbody tr {
  position: relative;
  break-inside: avoid;
}
td:first-child {
  font-weight: 600;
}
td:first-child a {
  color: var(--text);
  text-decoration: none;
}
/* The first cell's link covers its row; other links stay above it. */
td:first-child a::after {
  position: absolute;
  inset: 0;
  content: '';
}
td:not(:first-child) a {
  position: relative;
}
tr:has(td:first-child a):hover {
  background: var(--surface);
}
td.numeric {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
.pager {
  display: flex;
  justify-content: center;
  gap: 8px;
}

@media screen and (max-width: 699px) {
  thead {
    position: absolute;
    clip-path: inset(50%);
    width: 1px;
    overflow: hidden;
  }
  table,
  tbody {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
  }
  tbody tr {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 12px;
    padding: 12px 14px;
    border: 1px solid var(--border);
    border-radius: 16px;
  }
  td {
    flex: 0 0 100%;
    min-width: 0;
    padding: 0;
  }
  td:first-child {
    flex: 1 1 51%;
    order: -1;
    font-size: 16px;
  }
  /* The row's first pill sits beside its title. */
  td.row-status {
    flex: 0 1 auto;
    order: -1;
    max-width: 100%;
    text-align: right;
  }
  td.row-status:has(.caption) {
    max-width: 42%;
  }
  td:has(.actions) {
    margin-top: 6px;
  }
  td:not(:first-child, .row-status, .blank, :has(.actions)) {
    display: flex;
    justify-content: space-between;
    gap: 12px;
    overflow-wrap: anywhere;
    text-align: right;
  }
  td:not(:first-child, .row-status, :has(.actions))::before {
    flex: none;
    color: var(--text-secondary);
    font-weight: 400;
    content: attr(data-label);
  }
  td.blank {
    display: none;
  }
  td .actions > * {
    flex: 1;
  }
}

@media print, (min-width: 700px) {
  .table-frame {
    overflow-x: auto;
    border: 1px solid var(--border);
    border-radius: 16px;
  }
  th,
  td {
    padding: 10px 12px;
    text-align: left;
  }
  :is(th, td):first-child {
    padding-left: 16px;
  }
  :is(th, td):last-child {
    padding-right: 16px;
  }
  th {
    background: var(--surface);
    color: var(--text-secondary);
    font-size: 13px;
  }
  td {
    height: 56px;
    border-top: 1px solid var(--border);
  }
  .numeric {
    text-align: right;
    white-space: nowrap;
  }
  /* A manifest has one table per departure; fixed widths align their columns. */
  .printable table {
    table-layout: fixed;
  }
  .printable th:first-child {
    width: 19%;
  }
  .printable th.screen-only {
    width: 250px;
  }
  td .actions {
    flex-wrap: nowrap;
    justify-content: end;
  }
}

@media screen and (min-width: 700px) {
  .printable table {
    min-width: 960px;
  }
}

@media print {
  table {
    font-size: 12px;
  }
  td {
    height: auto;
    padding-block: 6px;
  }
}
