import { TEST_ACCOUNTS } from './accounts';

const STYLES = `
  :root { color-scheme: dark; font: 15px/1.4 Inter, system-ui, sans-serif; }
  body { margin: 0; background: #121212; color: #fff; }
  main { max-width: 400px; margin: 0 auto; padding: 48px 20px; }
  h1 { margin: 8px 0; font-size: 32px; line-height: 1.1; }
  p, small { color: #a3a3ab; }
  .label { color: #e4fb3c; font-size: 12px; font-weight: 700; letter-spacing: 1px; }
  form { display: grid; gap: 12px; margin-top: 24px; }
  button { display: flex; align-items: center; gap: 14px; padding: 16px; border: 1px solid #333338;
    border-radius: 16px; background: #1e1e21; color: inherit; font: inherit; text-align: left;
    cursor: pointer; }
  button:hover, button:focus-visible { border-color: #e4fb3c; outline: none; }
  .initial { display: grid; flex: none; place-items: center; width: 44px; height: 44px;
    border-radius: 50%; background: #e4fb3c; color: #121212; font-size: 20px; font-weight: 700; }
  strong { display: block; font-size: 17px; }
`;

const ACCOUNT_BUTTONS = TEST_ACCOUNTS.map(
  ({ login, title, description }) => `
    <button name="login" value="${login}">
      <span class="initial" aria-hidden="true">${title[0]}</span>
      <span><strong>${title}</strong> <small>${description}</small></span>
    </button>`,
).join('');

export const LOGIN_PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sign in to Rollcall</title>
  <style>${STYLES}</style>
  <main>
    <div class="label">DEVELOPMENT SIGN-IN</div>
    <h1>Who's riding?</h1>
    <p>These test accounts exist only in your local database.</p>
    <form method="post">${ACCOUNT_BUTTONS}</form>
  </main>
</html>`;
