import { Autocomplete, TextField } from '@mui/material';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@dutytap/domain/search';

/** A searchable choice of one of `options`, each `{ value, label }`. */
export function FormAutocompleteField({ name, label, options, helperText }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const labelByValue = new Map(options.map((option) => [option.value, option.label]));
  const getLabel = (optionValue) => labelByValue.get(optionValue) ?? '';

  return (
    <Autocomplete
      autoHighlight
      disableClearable
      options={[...labelByValue.keys()]}
      value={value}
      getOptionKey={(optionValue) => optionValue}
      getOptionLabel={getLabel}
      filterOptions={(optionValues, { inputValue }) =>
        optionValues.filter((optionValue) => matchesSearch(getLabel(optionValue), inputValue))
      }
      onChange={(event, selectedValue) => onChange(selectedValue)}
      onBlur={onBlur}
      openText={t('common.showOptions')}
      closeText={t('common.close')}
      noOptionsText={t('common.noMatches.title')}
      renderInput={(inputProps) => (
        <TextField
          {...inputProps}
          label={label}
          inputRef={ref}
          error={Boolean(error)}
          helperText={error?.message ?? helperText}
        />
      )}
    />
  );
}
