import {
  Button,
  FormControlLabel,
  ListItemText,
  MenuItem,
  Radio,
  RadioGroup,
  TextField,
} from '@mui/material';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@dutytap/domain/languages';
import { BaseDialog } from '../../components/BaseDialog';
import { SubmitButton } from '../../components/SubmitButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { showToast } from '../../stores/toast-store';
import { useCsvDownload } from './useCsvDownload';

const PATH_BY_CONTENT = { totals: '/team/hours.csv', entries: '/team/time-entries.csv' };

export function ExportDialog({ monthRange, onClose }) {
  const { t, i18n } = useTranslation();
  const { companyName } = useMember();
  const { formatDate } = useFormatters();
  const [content, setContent] = useState('totals');
  const [periodUnit, setPeriodUnit] = useState('month');
  const [locale, setLocale] = useState(i18n.language);
  const download = useCsvDownload({
    onSuccess() {
      showToast(t('timesheets.export.done'));
      onClose();
    },
  });

  const [year, month] = monthRange.from.split('-');
  const periodByUnit = {
    month: { range: monthRange, isoName: `${year}-${month}` },
    year: { range: { from: `${year}-01-01`, to: `${year}-12-31` }, isoName: year },
  };

  function startDownload(event) {
    event.preventDefault();
    const { range, isoName } = periodByUnit[periodUnit];
    download.mutate({
      path: PATH_BY_CONTENT[content],
      params: { ...range, locale },
      fileName: t(`timesheets.export.${content}.fileName`, { companyName, period: isoName, lng: locale }),
    });
  }

  return (
    <BaseDialog
      title={t('timesheets.export.action')}
      description={t('timesheets.export.description')}
      error={download.error}
      feature="timesheets"
      onClose={onClose}
      slotProps={{ paper: { component: 'form', onSubmit: startDownload } }}
      actions={
        <>
          <Button onClick={onClose}>{t('common.cancel')}</Button>
          <SubmitButton isPending={download.isPending}>{t('timesheets.export.download')}</SubmitButton>
        </>
      }
    >
      <RadioGroup
        aria-label={t('timesheets.export.content')}
        value={content}
        onChange={(event) => setContent(event.target.value)}
      >
        {Object.keys(PATH_BY_CONTENT).map((value) => (
          <FormControlLabel
            key={value}
            value={value}
            control={<Radio autoFocus={value === content} />}
            label={
              <ListItemText
                primary={t(`timesheets.export.${value}.label`)}
                secondary={t(`timesheets.export.${value}.description`)}
              />
            }
          />
        ))}
      </RadioGroup>
      <TextField
        select
        label={t('timesheets.export.period')}
        value={periodUnit}
        onChange={(event) => setPeriodUnit(event.target.value)}
      >
        <MenuItem value="month">{formatDate(monthRange.from, 'monthYear')}</MenuItem>
        <MenuItem value="year">{t('timesheets.export.wholeYear', { year })}</MenuItem>
      </TextField>
      <TextField
        select
        label={t('timesheets.export.language')}
        helperText={t('timesheets.export.languageHint')}
        value={locale}
        onChange={(event) => setLocale(event.target.value)}
      >
        {LANGUAGES.map((language) => (
          <MenuItem key={language} value={language}>
            {t('common.languageName', { lng: language })}
          </MenuItem>
        ))}
      </TextField>
    </BaseDialog>
  );
}
