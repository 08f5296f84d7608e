export const deviceClock = {
  getNow: () => new Date().toISOString(),
};
