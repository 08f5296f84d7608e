import { useStore } from 'zustand';
import { PROMPT_RESULTS } from '../fakes/biometric-authenticator-fake.js';
import { PanelButton, PanelSection, PanelSwitch } from './PanelControls.js';

export function BiometricsSection({ services: { biometricAuthenticator } }) {
  const { isEnrolled, promptResult } = useStore(biometricAuthenticator.store);
  return (
    <PanelSection title="Face check (the lock appears after Restart app)">
      <PanelSwitch label="Face enrolled" value={isEnrolled} onChange={biometricAuthenticator.setEnrolled} />
      {PROMPT_RESULTS.map((result) => (
        <PanelButton
          key={result}
          label={result}
          isSelected={result === promptResult}
          onPress={() => biometricAuthenticator.setPromptResult(result)}
        />
      ))}
    </PanelSection>
  );
}
