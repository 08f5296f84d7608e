export const CLOCK_ACTION_ICONS = {
  clock_in: 'login',
  start_break: 'coffee-outline',
  end_break: 'play',
  clock_out: 'logout',
};
