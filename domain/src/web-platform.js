export const WEB_BASE_PATH = '/web';

/**
 * A request under /auth with this header exchanges the refresh token in a cookie instead of the JSON body.
 * Another origin cannot set the header, which protects those routes against cross-site request forgery.
 */
export const COOKIE_SESSION_HEADER = 'x-dutytap-cookie-session';
