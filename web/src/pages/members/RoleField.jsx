import { FormControl, FormControlLabel, FormLabel, ListItemText, Radio, RadioGroup } from '@mui/material';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ROLES } from '@dutytap/domain/permissions';

export function RoleField({ autoFocus }) {
  const { t } = useTranslation();
  const { name, value, onChange } = useController({ name: 'role' }).field;
  return (
    <FormControl component="fieldset">
      <FormLabel component="legend" sx={{ typography: 'body2' }}>
        {t('members.role')}
      </FormLabel>
      <RadioGroup name={name} value={value} onChange={onChange}>
        {ROLES.map((role) => (
          <FormControlLabel
            key={role}
            value={role}
            control={<Radio autoFocus={autoFocus && role === value} />}
            label={
              <ListItemText
                primary={t(`common.roles.${role}`)}
                secondary={t(`members.roleDescriptions.${role}`)}
              />
            }
            sx={{ mr: 0 }}
          />
        ))}
      </RadioGroup>
    </FormControl>
  );
}
