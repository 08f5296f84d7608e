import { mdiMagnify } from '@mdi/js';
import { Box, Card } from '@mui/material';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@dutytap/domain/search';
import { DataTable } from './DataTable';
import { SearchField } from './SearchField';
import { StateMessage } from './StateMessage';

/** A card with a DataTable filtered by `getSearchText(row)`. It shows `emptyState` when there are no `rows`. */
export function SearchableTable({ rows, getSearchText, emptyState, ...tableProps }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingRows = rows.filter((row) => matchesSearch(getSearchText(row), searchText));

  if (rows.length === 0) {
    return <Card>{emptyState}</Card>;
  }
  return (
    <Card>
      <Box sx={{ p: 2, pb: 1 }}>
        <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
      </Box>
      {matchingRows.length > 0 ? (
        <DataTable key={searchText} rows={matchingRows} {...tableProps} />
      ) : (
        <StateMessage
          icon={mdiMagnify}
          tone="neutral"
          title={t('common.noMatches.title')}
          description={t('common.noMatches.description')}
        />
      )}
    </Card>
  );
}
