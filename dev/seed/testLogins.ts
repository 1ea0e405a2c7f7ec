export const TEST_LOGIN_PASSWORD = 'tallystar-dev';

export const TEST_LOGINS = [
  {
    id: 'maya',
    displayName: 'Maya',
    email: 'maya@example.com',
    roles: 'Creator of Home (Premium), member of Garden club',
  },
  { id: 'leo', displayName: 'Leo', email: 'leo@example.com', roles: 'Member of Home' },
  {
    id: 'noor',
    displayName: 'Noor',
    email: 'noor@example.com',
    roles: 'Member of Home, creator of Garden club (Free)',
  },
  { id: 'sam', displayName: 'Sam', email: 'sam@example.com', roles: 'Admin of Home' },
];
