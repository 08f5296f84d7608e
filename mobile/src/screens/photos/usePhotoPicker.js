import { useEffect, useEffectEvent, useState } from 'react';
import { toIsoString } from '@dutytap/domain/time';
import { useMember } from '../../hooks/useMember';
import { useRuntime } from '../../hooks/useRuntime';

const OPEN_PICKER_KEY = 'open-photo-picker';

/**
 * Opens the camera or the library and passes the chosen photos, in the queue's format, to `onPicked`. If
 * Android ends the app meanwhile, the next hook that mounts with the same `pickerName` receives them.
 */
export function usePhotoPicker(pickerName, onPicked) {
  const { userId, companyId } = useMember();
  const { crashReporter, createUuid, deviceClock, keyValueStorage, photoService, runInBackground } =
    useRuntime();
  const [activeSource, setActiveSource] = useState(null);
  const [errorCode, setErrorCode] = useState(null);
  const pickerId = `${userId}/${companyId}/${pickerName}`;

  async function deliverPhotos(fileNames) {
    const takenAt = toIsoString(deviceClock.getNow());
    if (fileNames.length > 0) {
      await onPicked(
        fileNames.map((fileName) => ({
          clientId: createUuid(),
          uploadClientId: createUuid(),
          fileName,
          takenAt,
        })),
      );
    }
    await keyValueStorage.setValue(OPEN_PICKER_KEY, null);
  }

  const recoverPhotos = useEffectEvent(async () => {
    if ((await keyValueStorage.getValue(OPEN_PICKER_KEY)) === pickerId) {
      await deliverPhotos(await photoService.recoverPendingPhotos());
    }
  });
  useEffect(() => runInBackground(recoverPhotos()), [runInBackground]);

  async function openPicker(source, maxCount) {
    if (source === 'camera' && !(await photoService.requestCameraPermission())) {
      setErrorCode('camera_denied');
      return;
    }
    await keyValueStorage.setValue(OPEN_PICKER_KEY, pickerId);
    const fileNames =
      source === 'camera' ? await photoService.takePhoto() : await photoService.pickFromLibrary(maxCount);
    await deliverPhotos(fileNames);
  }

  /** `source` is 'camera' or 'library'. */
  async function pickPhotos(source, maxCount) {
    setActiveSource(source);
    setErrorCode(null);
    try {
      await openPicker(source, maxCount);
    } catch (error) {
      crashReporter.reportError(error, { operation: 'pick_photos' });
      setErrorCode('pick_failed');
    }
    setActiveSource(null);
  }

  return { pickPhotos, activeSource, isPicking: activeSource !== null, errorCode };
}
