import { useStore } from 'zustand';
import { FAULT_NAMES } from '../fault-injector.js';
import { PanelButton, PanelSection, PanelSwitch } from './PanelControls.js';

export function NetworkSection({ services: { networkMonitor, faultInjector } }) {
  const { isConnected } = useStore(networkMonitor.store);
  const { rules } = useStore(faultInjector.store);
  return (
    <>
      <PanelSection title="Network">
        <PanelSwitch
          label="Airplane mode"
          value={!isConnected}
          onChange={(isOffline) => networkMonitor.setConnected(!isOffline)}
        />
      </PanelSection>
      <PanelSection title="Fault for the next request">
        {FAULT_NAMES.map((name) => (
          <PanelButton
            key={name}
            label={name.replaceAll('_', ' ')}
            isSelected={rules.some(({ fault }) => fault === name)}
            onPress={() => faultInjector.injectFault(name)}
          />
        ))}
      </PanelSection>
    </>
  );
}
