import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PushContext } from '../hooks/usePush';
import { useRuntime } from '../hooks/useRuntime';
import { createPushRegistration } from '../services/push/push-registration';
import { createPushRouter } from '../services/push/push-router';
import { showToast } from './ToastHost';

function showOpenFailure(i18n, { code }) {
  const messageKeys = [`notifications.errors.${code}`, `common.errors.${code}`, 'common.errors.unexpected'];
  showToast(i18n.t(messageKeys), 'warning');
}

/** Must be mounted above SessionRouter, so that a tapped push outlives a company switch and the lock. */
export function PushProvider({ children }) {
  const { i18n } = useTranslation();
  const runtime = useRuntime();
  const [contextValue] = useState(() => ({
    pushRegistration: createPushRegistration(runtime, () => i18n.t('notifications.channelName')),
    pushRouter: createPushRouter(runtime, (error) => showOpenFailure(i18n, error)),
  }));
  const { pushRegistration, pushRouter } = contextValue;

  useEffect(() => pushRegistration.startRegistration(), [pushRegistration]);
  useEffect(() => pushRouter.startRouting(), [pushRouter]);

  return <PushContext value={contextValue}>{children}</PushContext>;
}
