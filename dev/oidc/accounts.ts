export const OIDC_CLIENT_ID = 'rollcall-app';

/** The login that stands for a person who has never signed in. It gets a new subject each time. */
export const NEW_RIDER_LOGIN = 'new';

/** The sign-in page's choices. Except for the first, `login` is the subject of a seeded rider. */
export const TEST_ACCOUNTS = [
  { login: NEW_RIDER_LOGIN, title: 'New rider', description: 'Starts at Profile Setup' },
  { login: 'free', title: 'Free rider', description: 'A Los Angeles local with a streak going' },
  { login: 'pro', title: 'Pro rider', description: 'A year of sessions in several countries' },
  { login: 'moderator', title: 'Moderator', description: 'Reviews submitted parks and reports' },
];
