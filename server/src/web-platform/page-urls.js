import { WEB_BASE_PATH } from '@dutytap/domain/web-platform';

export function buildInvitationUrl(publicUrl, token) {
  return `${publicUrl}${WEB_BASE_PATH}/accept-invitation?token=${token}`;
}

export function buildPasswordResetUrl(publicUrl, token) {
  return `${publicUrl}${WEB_BASE_PATH}/reset-password?token=${token}`;
}
