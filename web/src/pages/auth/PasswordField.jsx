import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { IconButton, InputAdornment } from '@mui/material';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '@dutytap/domain/schemas/auth';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';

export function PasswordField({ isNewPassword }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const endAdornment = (
    <InputAdornment position="end">
      <IconButton
        edge="end"
        aria-label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
        onClick={() => setIsVisible(!isVisible)}
      >
        <Icon path={isVisible ? mdiEyeOffOutline : mdiEyeOutline} />
      </IconButton>
    </InputAdornment>
  );
  return (
    <FormTextField
      name="password"
      type={isVisible ? 'text' : 'password'}
      label={t(isNewPassword ? 'auth.newPassword' : 'auth.password')}
      helperText={isNewPassword && t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      slotProps={{
        input: { endAdornment },
        htmlInput: { autoCapitalize: 'none', autoCorrect: 'off', spellCheck: false },
      }}
    />
  );
}
