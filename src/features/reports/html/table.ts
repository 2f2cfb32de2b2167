import { renderVerbatim } from './blocks';
import { markup, type Content, type Markup } from './markup';

export interface Column {
  heading: Content;
  /** In percent of the table. Columns without a width share the rest. */
  width?: number;
  isNumeric?: boolean;
}

export interface Row {
  cells: Content[];
  /** Free text of any length, printed below the cells from the second column on. */
  remark?: string | null;
  isTotal?: boolean;
}

/** A longer remark may continue on the next page; keeping it whole would leave a large gap. */
const MAX_UNBROKEN_REMARK_LENGTH = 600;

function getCellClass(column: Column | undefined): string {
  return column?.isNumeric ? 'numeric' : '';
}

function renderRow({ cells, remark, isTotal }: Row, columns: Column[]): Markup {
  const cellMarkup = cells.map(
    (cell, index) => markup`<td class="${getCellClass(columns[index])}">${cell}</td>`,
  );
  if (!remark)
    return markup`<tbody><tr class="${isTotal ? 'total' : ''}">${cellMarkup}</tr></tbody>`;

  return markup`<tbody class="${remark.length <= MAX_UNBROKEN_REMARK_LENGTH && 'unbroken'}">
    <tr class="has-remark">${cellMarkup}</tr>
    <tr class="remark"><td></td><td colspan="${columns.length - 1}">${renderVerbatim(remark)}</td></tr>
  </tbody>`;
}

export function renderTable(columns: Column[], rows: Row[]): Markup {
  const headings = columns.map((column) => {
    const width = column.width === undefined ? 'auto' : `${column.width}%`;
    return markup`<th class="${getCellClass(column)}" style="width: ${width}">${column.heading}</th>`;
  });
  return markup`<table>
    <thead><tr>${headings}</tr></thead>
    ${rows.map((row) => renderRow(row, columns))}
  </table>`;
}
