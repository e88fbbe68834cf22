import type { ReactElement, ReactNode } from 'react';

interface DataTableProps<Row> {
  label: string;
  rows: Row[];
  /** Needed where rows hold state, such as an open dialog. */
  rowKey?(row: Row): string;
  /** So few and short cells that a row fits a phone. Other rows stack their cells there. */
  slim?: boolean;
  /** The headings of columns that hold a word or a figure, which never wraps. */
  short?: string[];
  /** Each column's heading and cell. */
  columns: Record<string, (row: Row) => ReactNode>;
}

export function DataTable<Row>({
  label,
  rows,
  rowKey,
  slim = false,
  short = [],
  columns,
}: DataTableProps<Row>): ReactElement {
  const cells = Object.entries(columns);
  return (
    <div
      className={slim ? 'card op-table' : 'card op-table stacks'}
      role="region"
      aria-label={label}
      tabIndex={0}
    >
      <table>
        <thead>
          <tr>
            {cells.map(([heading]) => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={rowKey?.(row) ?? index}>
              {cells.map(([heading, cell]) => (
                <td
                  key={heading}
                  data-label={heading}
                  className={short.includes(heading) ? 'short' : undefined}
                >
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
