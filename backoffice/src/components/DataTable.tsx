import {Button, Group, Paper, Table, Text} from '@mantine/core';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import type {Page} from '../../../src/api/types';
import {useFilters} from '../hooks/useFilters';
import {t} from '../i18n';
import classes from './DataTable.module.css';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {QueryView} from './QueryView';

export interface Column<Row> {
  title: string;
  align?: 'right';
  /** On a narrow screen both kinds take the card's full width, and actions have no label. */
  kind?: 'wide' | 'actions';
  render: (row: Row) => ReactNode;
}

interface DataTableProps<Row> {
  query: UseQueryResult<Page<Row>>;
  columns: Column<Row>[];
  /** Shown when there are no rows and no filter is set. */
  empty: EmptyStateProps;
}

export function DataTable<Row extends {id: string}>({
  query,
  columns,
  empty,
}: DataTableProps<Row>) {
  return (
    <QueryView query={query} skeletonHeights={[44, 64, 64, 64, 64]}>
      {({items, nextCursor}) => (
        <>
          <Paper
            withBorder
            radius="lg"
            aria-busy={query.isPlaceholderData}
            style={{overflow: 'auto'}}>
            {items.length === 0 ? (
              <NoRows empty={empty} />
            ) : (
              <Rows rows={items} columns={columns} />
            )}
          </Paper>
          <Pager nextCursor={query.isPlaceholderData ? null : nextCursor} />
        </>
      )}
    </QueryView>
  );
}

function Rows<Row extends {id: string}>({
  rows,
  columns,
}: {
  rows: Row[];
  columns: Column<Row>[];
}) {
  return (
    <Table
      className={classes.table}
      horizontalSpacing="md"
      verticalSpacing="sm">
      <Table.Thead>
        <Table.Tr>
          {columns.map(({title, align}) => (
            <Table.Th key={title} ta={align}>
              {title}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map(row => (
          <Table.Tr key={row.id}>
            {columns.map(({title, align, kind, render}) => (
              <Table.Td
                key={title}
                data-label={title}
                data-kind={kind}
                ta={align}>
                {render(row)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function NoRows({empty}: {empty: EmptyStateProps}) {
  const {hasFilters, clearFilters} = useFilters();
  if (!hasFilters) {
    return <EmptyState {...empty} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('table.noMatches')}
      description={t('table.noMatchesHint')}>
      <Button variant="default" onClick={clearFilters}>
        {t('table.clearFilters')}
      </Button>
    </EmptyState>
  );
}

function Pager({nextCursor}: {nextCursor: string | null}) {
  const {cursors, setCursors} = useFilters();
  if (cursors.length === 0 && nextCursor === null) {
    return null;
  }
  return (
    <Group component="nav" aria-label={t('table.pages')} justify="flex-end">
      <Button
        variant="default"
        disabled={cursors.length === 0}
        onClick={() => setCursors(cursors.slice(0, -1))}>
        {t('table.newer')}
      </Button>
      <Text c="dimmed">{t('table.page', {number: cursors.length + 1})}</Text>
      <Button
        variant="default"
        disabled={nextCursor === null}
        onClick={() => setCursors([...cursors, nextCursor!])}>
        {t('table.older')}
      </Button>
    </Group>
  );
}

/** A table cell's main value above a quieter one. */
export function TwoLines({
  children,
  caption,
}: {
  children: ReactNode;
  caption?: string | null;
}) {
  return (
    <>
      <Text component="div">{children}</Text>
      <Text size="xs" c="dimmed" lineClamp={2} maw={360} className="typed-text">
        {caption}
      </Text>
    </>
  );
}
