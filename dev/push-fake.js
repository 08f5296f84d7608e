import { createStore } from 'zustand';

const DEFAULT_TOKEN = 'fake-push-token';

function addHandler(handlers, handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/**
 * Fakes push-service.js. `permissionStatus` is 'granted', 'denied' or 'undetermined', and a prompt sets it
 * to `promptResult`. `presentedPushes` is the phone's notification list.
 */
export function createPushServiceFake() {
  const store = createStore(() => ({
    token: DEFAULT_TOKEN,
    permissionStatus: 'undetermined',
    promptResult: 'granted',
    presentedPushes: [],
  }));
  const tokenHandlers = new Set();
  const receiveHandlers = new Set();
  const openHandlers = new Set();
  let launchPush = null;

  async function getPermission() {
    const { permissionStatus } = store.getState();
    return { isGranted: permissionStatus === 'granted', canRequest: permissionStatus === 'undetermined' };
  }

  function requestPermission() {
    store.setState(({ promptResult }) => ({ permissionStatus: promptResult }));
    return getPermission();
  }

  async function register() {
    const { permissionStatus, token } = store.getState();
    return permissionStatus === 'granted' ? token : null;
  }

  function onOpen(handler) {
    if (launchPush) {
      handler(launchPush);
      launchPush = null;
    }
    return addHandler(openHandlers, handler);
  }

  /** A token belongs to the user who registered it last, so devices that share a server need their own. */
  function setToken(token) {
    store.setState({ token });
    tokenHandlers.forEach((handler) => handler(token));
  }

  function receivePush(push) {
    const { permissionStatus, presentedPushes } = store.getState();
    if (permissionStatus === 'granted') {
      store.setState({ presentedPushes: [...presentedPushes, push] });
      receiveHandlers.forEach((handler) => handler(push));
    }
  }

  /** While the app is not running, the tap is delivered at its next launch. */
  function tapPush(push) {
    store.setState(({ presentedPushes }) => ({
      presentedPushes: presentedPushes.filter((presentedPush) => presentedPush !== push),
    }));
    launchPush = openHandlers.size === 0 ? push : null;
    openHandlers.forEach((handler) => handler(push));
  }

  return {
    platform: 'ios',
    configureChannel: async () => {},
    getPermission,
    requestPermission,
    register,
    onToken: (handler) => addHandler(tokenHandlers, handler),
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen,
    dismissPushes: async () => store.setState({ presentedPushes: [] }),
    // Simulates a user who grants the permission in the system settings.
    openSettings: async () => store.setState({ permissionStatus: 'granted' }),

    store,
    setToken,
    setPermissionStatus: (permissionStatus) => store.setState({ permissionStatus }),
    setPromptResult: (promptResult) => store.setState({ promptResult }),
    receivePush,
    tapPush,
  };
}
