import { refreshSchema, secretTokenSchema } from '@dutytap/domain/schemas/auth';
import { DAY_MS } from '@dutytap/domain/time';
import { COOKIE_SESSION_HEADER } from '@dutytap/domain/web-platform';
import { SESSION_IDLE_DAYS } from './queries.js';

const REFRESH_COOKIE_NAME = 'dutytap_refresh_token';

function isCookieSession(request) {
  return Boolean(request.get(COOKIE_SESSION_HEADER));
}

/** Carries the refresh token in the JSON body for the app, and in an HttpOnly cookie for the browser. */
export function createSessionTransport({ isHttps }) {
  const cookieOptions = { httpOnly: true, sameSite: 'strict', secure: isHttps, path: '/auth' };

  /** Returns null for a browser without a well-formed cookie. */
  function readRefreshToken(request) {
    if (isCookieSession(request)) {
      return secretTokenSchema.safeParse(request.cookies[REFRESH_COOKIE_NAME]).data ?? null;
    }
    return refreshSchema.parse(request.body).refreshToken;
  }

  function sendSession(request, response, session) {
    if (!isCookieSession(request)) {
      response.json(session);
      return;
    }
    const { refreshToken, ...body } = session;
    response.cookie(REFRESH_COOKIE_NAME, refreshToken, {
      ...cookieOptions,
      maxAge: SESSION_IDLE_DAYS * DAY_MS,
    });
    response.json(body);
  }

  function clearRefreshCookie(request, response) {
    if (isCookieSession(request)) {
      response.clearCookie(REFRESH_COOKIE_NAME, cookieOptions);
    }
  }

  return { readRefreshToken, sendSession, clearRefreshCookie };
}
