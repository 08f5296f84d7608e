export function registerInvitationRoutes() {}
