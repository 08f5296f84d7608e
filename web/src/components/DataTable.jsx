import { Table, TableBody, TableCell, TableHead, TablePagination, TableRow } from '@mui/material';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const ROWS_PER_PAGE = 50;

// On a phone each row is a block: its first cell, then one labelled line per further cell.
function getPhoneStyles(theme) {
  return {
    [theme.breakpoints.down('sm')]: {
      '& thead': { display: 'none' },
      '& tr': { display: 'block', position: 'relative', px: 2, py: 1.5 },
      '& tr + tr': { borderTop: 1, borderColor: 'divider' },
      '& th, & td': { display: 'block', p: 0, border: 0, overflowWrap: 'anywhere' },
      '& th': { pr: 5, pb: 0.5 },
      '& td[data-label]': { display: 'flex', flexDirection: 'row', alignItems: 'baseline', gap: 1, pt: 0.5 },
      '& td[data-label]::before': {
        content: 'attr(data-label)',
        flex: '0 0 30%',
        color: 'text.secondary',
        textAlign: 'start',
      },
      '& td[data-label]:empty': { display: 'none' },
      '& td:not([data-label])': { position: 'absolute', top: 4, right: 4, width: 'auto' },
    },
  };
}

// Without a minimum width, the other columns would squeeze the first one until its words break.
function getTabletStyles(theme) {
  return {
    [theme.breakpoints.between('sm', 'lg')]: {
      '& tbody th': { minWidth: 120 },
      '& tr > :not(:last-child)': { pr: 0 },
    },
  };
}

/**
 * A column is `{ label, renderCell(row), align? }`; the first one identifies the row.
 * The optional `renderActions(row)` fills a narrow last column. The optional `onRowClick(row)` is a shortcut
 * for the pointer, so `renderActions` must offer the same action to the keyboard.
 */
export function DataTable({ label, columns, rows, getRowKey = (row) => row.id, renderActions, onRowClick }) {
  const { t } = useTranslation();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const pageCount = Math.max(Math.ceil(rows.length / ROWS_PER_PAGE), 1);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const pageRows = rows.slice(pageIndex * ROWS_PER_PAGE, (pageIndex + 1) * ROWS_PER_PAGE);
  const [firstColumn, ...otherColumns] = columns;

  return (
    <>
      <Table
        aria-label={label}
        sx={[{ '& tbody tr:last-of-type > *': { border: 0 } }, getPhoneStyles, getTabletStyles]}
      >
        <TableHead>
          <TableRow>
            {columns.map((column) => (
              <TableCell key={column.label} align={column.align}>
                {column.label}
              </TableCell>
            ))}
            {renderActions && <TableCell align="right">{t('common.actions')}</TableCell>}
          </TableRow>
        </TableHead>
        <TableBody>
          {pageRows.map((row) => (
            <TableRow
              key={getRowKey(row)}
              hover={Boolean(onRowClick)}
              onClick={() => onRowClick?.(row)}
              sx={onRowClick && { cursor: 'pointer' }}
            >
              <TableCell
                component="th"
                scope="row"
                sx={{ fontSize: '1rem', fontWeight: 500, overflowWrap: 'anywhere' }}
              >
                {firstColumn.renderCell(row)}
              </TableCell>
              {otherColumns.map((column) => (
                <TableCell key={column.label} align={column.align} data-label={column.label}>
                  {column.renderCell(row)}
                </TableCell>
              ))}
              {renderActions && (
                <TableCell align="right" sx={{ width: 80, py: 0.5 }}>
                  {renderActions(row)}
                </TableCell>
              )}
            </TableRow>
          ))}
        </TableBody>
      </Table>
      {pageCount > 1 && (
        <TablePagination
          component="div"
          count={rows.length}
          page={pageIndex}
          rowsPerPage={ROWS_PER_PAGE}
          rowsPerPageOptions={[]}
          onPageChange={(event, index) => setRequestedPageIndex(index)}
          labelDisplayedRows={({ from, to }) =>
            t('common.pagination.range', { from, to, total: rows.length })
          }
          getItemAriaLabel={(direction) => t(`common.pagination.${direction}`)}
          sx={{ borderTop: 1, borderColor: 'divider' }}
        />
      )}
    </>
  );
}
