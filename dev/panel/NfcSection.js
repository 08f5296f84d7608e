import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useStore } from 'zustand';
import { NFC_READ_ERROR_CODES } from '../../mobile/src/services/nfc/nfc-read-error';
import { SEED_COMPANIES } from '../seed/companies.js';
import { PanelButton, PanelSection, PanelSwitch } from './PanelControls.js';

const SEEDED_TAGS = Object.values(SEED_COMPANIES).flatMap((company) =>
  company.tags.map(({ tagUid, label, active }) => ({
    tagUid,
    label: `${label} (${active ? company.name : 'inactive'})`,
  })),
);
const TEST_TAGS = [
  ...SEEDED_TAGS,
  { tagUid: '04D4E5F6A7B880', label: 'Unknown tag' },
  { tagUid: '081A2B3C', label: 'Random UID' },
];
const ERROR_CODES = [...NFC_READ_ERROR_CODES, 'unexpected'];

export function NfcSection({ services: { appStateMonitor, nfcReader } }) {
  const { isSupported, isEnabled, isPolling } = useStore(nfcReader.store);
  const [typedTagUid, setTypedTagUid] = useState('');
  const presentTypedTag = () => nfcReader.presentTag(typedTagUid);

  // The app checks the hardware again when it returns to the foreground.
  function updateHardware(hasHardware) {
    nfcReader.setSupported(hasHardware);
    appStateMonitor.simulateForegrounding();
  }

  return (
    <>
      <PanelSection title={`NFC tags (${isPolling ? 'reader on' : 'start a scan in the app first'})`}>
        {TEST_TAGS.map(({ tagUid, label }) => (
          <PanelButton key={tagUid} label={label} onPress={() => nfcReader.presentTag(tagUid)} />
        ))}
        <TextInput
          dense
          mode="outlined"
          label="Other UID"
          aria-label="Other UID"
          value={typedTagUid}
          onChangeText={setTypedTagUid}
          onSubmitEditing={presentTypedTag}
          right={<TextInput.Icon icon="nfc-tap" aria-label="Present this UID" onPress={presentTypedTag} />}
          style={styles.input}
        />
      </PanelSection>
      <PanelSection title="NFC errors">
        <PanelSwitch label="Phone has NFC" value={isSupported} onChange={updateHardware} />
        <PanelSwitch label="NFC switched on" value={isEnabled} onChange={nfcReader.setEnabled} />
        {ERROR_CODES.map((code) => (
          <PanelButton key={code} label={`Read: ${code}`} onPress={() => nfcReader.failRead(code)} />
        ))}
      </PanelSection>
    </>
  );
}

const styles = StyleSheet.create({
  input: { width: '100%' },
});
