import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resolveRegistrationScan } from '@dutytap/domain/tag-scan';
import { formatTagUid } from '@dutytap/domain/tag-uid';
import { ActionButton } from '../../components/ActionButton';
import { IconAvatar } from '../../components/Avatars';
import { FieldError } from '../../components/FieldError';
import { IconAction } from '../../components/IconAction';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { TagScanSheet } from '../../components/TagScanSheet';
import { useScanMessage } from '../../hooks/useScanMessage';
import { useTagScanner } from '../../hooks/useTagScanner';

/** Sets the form's `tagUid` after two scans that read the same UID. */
export function TagUidField({ control }) {
  const { t } = useTranslation();
  const getScanMessage = useScanMessage();
  const {
    field: { value: confirmedTagUid, onChange },
    fieldState: { error },
  } = useController({ control, name: 'tagUid' });
  const firstTagUidRef = useRef(null);

  function processTag(tagUid) {
    const outcome = resolveRegistrationScan(firstTagUidRef.current, tagUid);
    firstTagUidRef.current = outcome.code === 'confirmation_required' ? tagUid : null;
    if (outcome.code === 'accepted') {
      onChange(tagUid);
    }
    return outcome;
  }

  function describeOutcome({ code }) {
    return getScanMessage(code === 'accepted' ? 'uid_confirmed' : code);
  }

  const scanner = useTagScanner({ beginScan: () => processTag, describeOutcome });

  function startFirstScan() {
    firstTagUidRef.current = null;
    scanner.startScan();
  }

  return (
    <View>
      <ListCard>
        {confirmedTagUid ? (
          <ListRow
            leading={<IconAvatar icon="check-bold" tone="success" />}
            title={t('nfc.registration.scanned')}
            description={formatTagUid(confirmedTagUid)}
            trailing={<IconAction icon="refresh" label={t('nfc.scanAgain')} onPress={startFirstScan} />}
          />
        ) : (
          <ListRow
            aria-label={t('nfc.scanButton')}
            leading={<IconAvatar icon="cellphone-nfc" tone="primary" />}
            title={t('nfc.scanButton')}
            description={t('nfc.registration.scanHint')}
            onPress={startFirstScan}
          />
        )}
      </ListCard>
      <FieldError message={error && t('nfc.registration.scanRequired')} />
      <TagScanSheet scanner={scanner}>
        <ActionButton variant="outlined" label={t('common.cancel')} onPress={scanner.closeScanner} />
      </TagScanSheet>
    </View>
  );
}
