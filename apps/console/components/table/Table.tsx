import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface Column<Item> {
  header: string;
  renderCell: (item: Item) => ReactNode;
  /** Applies to the header and the cells, for a width or an alignment. */
  className?: string;
}

export interface TableProps<Item> {
  label: string;
  /** The first column is the row's heading at phone width. */
  columns: Column<Item>[];
  items: Item[];
  getKey: (item: Item) => string;
  /** Draws a checkbox before the first column. */
  renderSelection?: (item: Item) => ReactNode;
  renderActions?: (item: Item) => ReactNode;
}

const HEADER_CLASSES = 'px-4 py-2.5 text-xs font-semibold whitespace-nowrap text-subtle';
const CELL_CLASSES = 'align-top md:px-4 md:py-3.5';

/** At phone width each row becomes a stack of labelled values. */
export function Table<Item>({
  label,
  columns,
  items,
  getKey,
  renderSelection,
  renderActions,
}: TableProps<Item>) {
  const { t } = useTranslation();
  return (
    <div className="relative overflow-x-auto">
      <table aria-label={label} className="w-full text-left max-md:block">
        <thead className="border-b bg-canvas/60 max-md:hidden">
          <tr>
            {columns.map(({ header, className = '' }) => (
              <th key={header} scope="col" className={`${HEADER_CLASSES} ${className}`}>
                {header}
              </th>
            ))}
            {renderActions && (
              <th scope="col" className="w-px">
                <span className="sr-only">{t('table.actions')}</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody className="divide-y max-md:block">
          {items.map((item) => (
            <tr key={getKey(item)} className="flex-col gap-2 max-md:flex max-md:p-4">
              {columns.map(({ header, renderCell, className = '' }, index) => (
                <td key={header} className={`${CELL_CLASSES} ${className}`}>
                  <div className="flex items-start md:gap-2">
                    {index === 0 ? (
                      renderSelection?.(item)
                    ) : (
                      <span className="w-28 shrink-0 pr-2 text-subtle md:hidden">{header}</span>
                    )}
                    <div className="min-w-0 flex-1">{renderCell(item)}</div>
                  </div>
                </td>
              ))}
              {renderActions && (
                <td className="align-top md:px-4 md:py-1.5">
                  <div className="flex gap-1.5 max-md:flex-wrap md:justify-end">
                    {renderActions(item)}
                  </div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A cell's main text above a line of detail. */
export function CellText({ title, detail }: { title: ReactNode; detail?: ReactNode }) {
  return (
    <div className="min-w-28 wrap-anywhere">
      <div className="font-semibold">{title}</div>
      {detail && <div className="mt-0.5 text-subtle">{detail}</div>}
    </div>
  );
}
