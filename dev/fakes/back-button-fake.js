export function createBackButtonFake() {
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function pressButton() {
    const newestListener = [...listeners].at(-1);
    newestListener?.();
  }

  return { subscribe, pressButton };
}
