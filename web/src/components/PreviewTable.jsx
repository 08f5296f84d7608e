import { Card } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { DataTable } from './DataTable';

/** Shows the parsed `rows` of a pasted list. Invalid rows come first, so none is hidden on a later page. */
export function PreviewTable({ rows, isValidRow, ...tableProps }) {
  const { t } = useTranslation();
  const sortedRows = [...rows.filter((row) => !isValidRow(row)), ...rows.filter(isValidRow)];
  return (
    <Card>
      <DataTable label={t('common.preview')} rows={sortedRows} {...tableProps} />
    </Card>
  );
}
