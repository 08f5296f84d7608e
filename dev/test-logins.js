export const TEST_PASSWORD = 'dutytap-dev-password';

export const TEST_LOGINS = {
  staff: { email: 'anna@example.com', description: 'staff at Hotel Seeblick' },
  manager: { email: 'marta@example.com', description: 'manager at Hotel Seeblick' },
  admin: { email: 'katrin@example.com', description: 'admin at Hotel Seeblick' },
  multiCompany: {
    email: 'piotr@example.com',
    description: 'staff at Hotel Seeblick, manager at Wisła Facility',
  },
  facilityAdmin: { email: 'agnieszka@example.com', description: 'admin at Wisła Facility' },
};

export function formatTestLogins() {
  const lines = Object.values(TEST_LOGINS).map(({ email, description }) => `${email}: ${description}`);
  return [...lines, `Password for all: ${TEST_PASSWORD}`].join('\n');
}
