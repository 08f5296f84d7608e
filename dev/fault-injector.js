import { createStore } from 'zustand';
import { buildApiResponse } from './api-response.js';

const LOGIN_PAGE_RESPONSE = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  data: '<h1>Hotel Wi-Fi</h1>',
};

function buildErrorResponse(status, code) {
  return buildApiResponse(status, { code, message: 'Injected fault' });
}

function rejectAfterTimeout(config) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`timeout of ${config.timeout}ms exceeded`)),
      config.timeout,
    );
    // A pending fault must not keep a Node test process alive.
    timer.unref?.();
  });
}

/** Each fault replaces the call `sendRequest(config)` of an axios adapter. */
const FAULTS = {
  lost_request: () => Promise.reject(new Error('Network Error')),
  lost_response: (config, sendRequest) => sendRequest(config).then(FAULTS.lost_request),
  timeout: rejectAfterTimeout,
  wifi_login_page: () => ({ ...LOGIN_PAGE_RESPONSE }),
  unauthorized: () => buildErrorResponse(401, 'unauthorized'),
  forbidden: () => buildErrorResponse(403, 'forbidden'),
  server_error: () => buildErrorResponse(500, 'internal_error'),
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** Injects faults between the app and any API, real or fake, by wrapping the axios adapter. */
export function createFaultInjector(networkMonitor) {
  const store = createStore(() => ({ rules: [] }));
  const requestLog = [];

  /**
   * Applies `fault`, one of FAULT_NAMES or a function like those in FAULTS, to the next `count` requests.
   * `request` limits it to requests that start with that text, such as 'POST /time-entries'.
   */
  function injectFault(fault, { request = '', count = 1 } = {}) {
    store.setState(({ rules }) => ({ rules: [...rules, { fault, request, count }] }));
  }

  function clearFaults() {
    store.setState({ rules: [] });
  }

  function consumeFault(request) {
    const { rules } = store.getState();
    const matchingRule = rules.find((rule) => request.startsWith(rule.request));
    if (!matchingRule) {
      return null;
    }
    const countedRules = rules.map((rule) =>
      rule === matchingRule ? { ...rule, count: rule.count - 1 } : rule,
    );
    store.setState({ rules: countedRules.filter((rule) => rule.count > 0) });
    return typeof matchingRule.fault === 'function' ? matchingRule.fault : FAULTS[matchingRule.fault];
  }

  /** Lets the next matching request reach the API, and withholds its response until `releaseResponse`. */
  function delayResponse(request) {
    let releaseResponse;
    const releasePromise = new Promise((resolve) => {
      releaseResponse = resolve;
    });
    const responsePromise = new Promise((resolve) => {
      injectFault(
        async (config, sendRequest) => {
          const response = await sendRequest(config);
          resolve();
          await releasePromise;
          return response;
        },
        { request },
      );
    });
    return { waitForResponse: () => responsePromise, releaseResponse };
  }

  function wrapAdapter(sendRequest) {
    return async (config) => {
      const request = `${config.method.toUpperCase()} ${config.url}`;
      requestLog.push(request);
      const applyFault = networkMonitor.store.getState().isConnected
        ? consumeFault(request)
        : FAULTS.lost_request;
      return applyFault ? applyFault(config, sendRequest) : sendRequest(config);
    };
  }

  /** Counts attempts, including those that failed. */
  function countRequests(request) {
    return requestLog.filter((loggedRequest) => loggedRequest === request).length;
  }

  return { store, injectFault, clearFaults, delayResponse, wrapAdapter, countRequests };
}
