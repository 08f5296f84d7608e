import { Autocomplete, Box, Stack, TextField } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@dutytap/domain/search';
import { SearchField } from '../../components/SearchField';
import { RADIUS } from '../../constants/theme';

const FILTER_STYLES = { flex: '1 1 200px', maxWidth: { sm: 280 } };

export function PlannerFilters({ locations = [], filters, onChange }) {
  const { t } = useTranslation();
  return (
    <Stack
      direction="row"
      sx={{ flex: '1 1 420px', flexWrap: 'wrap', justifyContent: { lg: 'flex-end' }, gap: 1 }}
    >
      <Box sx={FILTER_STYLES}>
        <SearchField
          label={t('planner.searchMembers')}
          value={filters.searchText}
          onChange={(searchText) => onChange({ ...filters, searchText })}
        />
      </Box>
      <Autocomplete
        autoHighlight
        size="small"
        options={locations}
        value={locations.find(({ id }) => id === filters.locationId) ?? null}
        getOptionLabel={({ name }) => name}
        filterOptions={(options, { inputValue }) =>
          options.filter(({ name }) => matchesSearch(name, inputValue))
        }
        onChange={(event, location) => onChange({ ...filters, locationId: location?.id ?? null })}
        openText={t('common.showOptions')}
        closeText={t('common.close')}
        clearText={t('planner.allLocations')}
        noOptionsText={t('common.noMatches.title')}
        renderInput={({ slotProps, ...inputProps }) => (
          <TextField
            {...inputProps}
            placeholder={t('planner.allLocations')}
            slotProps={{
              ...slotProps,
              htmlInput: { ...slotProps.htmlInput, 'aria-label': t('planner.filterByLocation') },
            }}
          />
        )}
        sx={{
          ...FILTER_STYLES,
          '& .MuiOutlinedInput-root.MuiInputBase-sizeSmall': { py: 1, pl: 1.25, borderRadius: RADIUS.xl },
        }}
      />
    </Stack>
  );
}
