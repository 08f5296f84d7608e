import { useStore } from 'zustand';
import { PanelSection, PanelSwitch } from './PanelControls.js';

const LABELS_BY_BEHAVIOR = {
  isCameraAllowed: 'Camera permission',
  isNextPhotoCorrupt: 'Corrupt the next photo',
  isNextCaptureInterrupted: 'Hold the camera until a reload',
};

export function PhotoSection({ services: { photoService } }) {
  const behavior = useStore(photoService.store);
  return (
    <PanelSection title="Photos">
      {Object.entries(LABELS_BY_BEHAVIOR).map(([name, label]) => (
        <PanelSwitch
          key={name}
          label={label}
          value={behavior[name]}
          onChange={(value) => photoService.setBehavior({ [name]: value })}
        />
      ))}
    </PanelSection>
  );
}
