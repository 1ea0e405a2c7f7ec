export const TEST_LOGIN_PASSWORD = 'tallystar-dev';

/** The dev menu gives it to `PARENT_LOGIN` on a shared device. */
export const TEST_PIN = '1234';

export interface TestLogin {
  id: string;
  displayName: string;
  email: string;
  roles: string;
}

export const PARENT_LOGIN: TestLogin = {
  id: 'maya',
  displayName: 'Maya',
  email: 'maya@example.com',
  roles: 'Creator of Home (Premium), member of Garden club',
};

export const TEST_LOGINS: TestLogin[] = [
  PARENT_LOGIN,
  { id: 'leo', displayName: 'Leo', email: 'leo@example.com', roles: 'Member of Home' },
  {
    id: 'noor',
    displayName: 'Noor',
    email: 'noor@example.com',
    roles: 'Member of Home, creator of Garden club (Free)',
  },
  { id: 'sam', displayName: 'Sam', email: 'sam@example.com', roles: 'Admin of Home' },
  {
    id: 'priya',
    displayName: 'Priya',
    email: 'priya@example.com',
    roles: 'Creator of Flat 4B (Free), member of Garden club',
  },
];
