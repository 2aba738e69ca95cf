.table {
  --table-border-color: var(--color-border);
}

.table th {
  background: var(--color-inset);
  color: var(--color-secondary);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

/* On a narrow screen each row is a card of labelled values. */
@media (width < 62em) {
  .table thead {
    display: none;
  }

  .table tbody tr {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(120px, 1fr));
    gap: 12px;
    padding: 16px;
  }

  .table td {
    padding: 0;
    text-align: left !important;
    overflow-wrap: anywhere;
  }

  .table td:first-child,
  .table td[data-kind] {
    grid-column: 1 / -1;
  }

  .table td:not(:first-child, [data-kind='actions'])::before {
    content: attr(data-label);
    display: block;
    margin-bottom: 2px;
    color: var(--color-secondary);
    font-size: var(--mantine-font-size-xs);
  }

  .table td:empty {
    display: none;
  }
}

/* Without their icons, three buttons fit on one line of a phone. */
@media (width < 24em) {
  .table td[data-kind='actions'] [data-position='left'] {
    display: none;
  }

  .table td[data-kind='actions'] button {
    padding-inline: 12px;
  }
}
