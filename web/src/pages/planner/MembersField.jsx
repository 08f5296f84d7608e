import { Autocomplete, Button, Chip, Stack, TextField } from '@mui/material';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@dutytap/domain/search';

const MAX_CHIP_COUNT = 8;
// Typing finds the other members. Rendering thousands of options would delay each key press.
const MAX_OPTION_COUNT = 250;

/** A searchable choice of several `options`, each `{ value, label }`. */
export function MembersField({ name, options, autoFocus }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const { ref, value: selectedUserIds, onChange, onBlur } = field;
  const nameByUserId = new Map(options.map(({ value, label }) => [value, label]));
  const allUserIds = [...nameByUserId.keys()];

  function filterUserIds(userIds, { inputValue }) {
    return userIds
      .filter((userId) => matchesSearch(nameByUserId.get(userId), inputValue))
      .slice(0, MAX_OPTION_COUNT);
  }

  function renderChips(userIds, getItemProps) {
    const chips = userIds.slice(0, MAX_CHIP_COUNT).map((userId, index) => {
      const { key, ...itemProps } = getItemProps({ index });
      return <Chip key={key} label={nameByUserId.get(userId)} {...itemProps} />;
    });
    const omittedCount = userIds.length - chips.length;
    return (
      <>
        {chips}
        {omittedCount > 0 && (
          <Chip variant="outlined" label={t('planner.more', { total: omittedCount })} sx={{ m: 0.375 }} />
        )}
      </>
    );
  }

  return (
    <Stack direction={{ sm: 'row' }} sx={{ alignItems: { xs: 'flex-end', sm: 'flex-start' }, columnGap: 1 }}>
      <Autocomplete
        multiple
        fullWidth
        autoHighlight
        options={allUserIds}
        value={selectedUserIds}
        getOptionKey={(userId) => userId}
        getOptionLabel={(userId) => nameByUserId.get(userId)}
        filterOptions={filterUserIds}
        onChange={(event, userIds) => onChange(userIds)}
        onBlur={onBlur}
        openText={t('common.showOptions')}
        closeText={t('common.close')}
        clearText={t('planner.form.clearMembers')}
        noOptionsText={t('common.noMatches.title')}
        renderValue={renderChips}
        renderInput={(inputProps) => (
          <TextField
            {...inputProps}
            label={t('planner.form.members')}
            autoFocus={autoFocus}
            inputRef={ref}
            error={fieldState.invalid}
            helperText={fieldState.error?.message}
          />
        )}
      />
      <Button onClick={() => onChange(allUserIds)} sx={{ flex: 'none', mt: 0.5 }}>
        {t('planner.form.selectAll', { total: allUserIds.length })}
      </Button>
    </Stack>
  );
}
