const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const style = `
  * { box-sizing: border-box }
  body { margin: 0; min-height: 100vh; padding: 48px 20px; background: #4f3a78; color: #2b2b36;
    font: 16px/1.45 system-ui, sans-serif }
  header, main, footer { max-width: 380px; margin: 0 auto }
  header, footer { color: #fff; text-align: center }
  header { margin-bottom: 24px; font-size: 20px; font-weight: 600 }
  footer { margin-top: 20px; font-size: 14px }
  main { padding: 28px 24px 16px; border-radius: 8px; background: #fff }
  h1 { margin: 0 0 20px; color: #4f3a78; font-size: 22px; font-weight: 500; text-align: center }
  label { display: block; margin-bottom: 16px; font-size: 14px; font-weight: 600 }
  input, button { width: 100%; height: 48px; border-radius: 4px; font: 16px system-ui, sans-serif }
  input { margin-top: 6px; padding: 0 12px; border: 1px solid #8b8b9a }
  button { margin-top: 4px; border: 0; background: #6b4fa0; color: #fff; font-weight: 600 }
  a { display: block; margin-top: 8px; padding: 12px; color: #4f3a78; text-align: center }
  [role=alert] { margin: 0 0 16px; padding: 12px; border-radius: 4px; background: #fdecec; color: #a11d1d;
    overflow-wrap: anywhere }`;

interface PageState {
  cancelUrl: string;
  problem?: string;
}

/** The form posts back to the page's own address, which holds the OAuth request. */
const page = (title: string, fields: string, { cancelUrl, problem }: PageState): string => `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${style}</style>
<header>Heroku sandbox</header>
<main>
  <h1>${title}</h1>
  ${problem ? `<p role="alert">${escapeHtml(problem)}</p>` : ''}
  <form method="post">${fields}</form>
  <a href="${escapeHtml(cancelUrl)}">Cancel</a>
</main>
<footer>A local stand-in. Use no real password.</footer>
</html>`;

export const passwordPage = (email: string, state: PageState): string =>
  page(
    'Log in to your account',
    `<label>Email address <input name="email" type="email" value="${escapeHtml(email)}" required></label>
     <label>Password <input name="password" type="password" required></label>
     <button>Log In</button>`,
    state,
  );

export const codePage = (login: string, state: PageState): string =>
  page(
    'Verify your identity',
    `<input type="hidden" name="login" value="${escapeHtml(login)}">
     <label>Verification code <input name="code" autocomplete="one-time-code" required autofocus></label>
     <button>Verify</button>`,
    state,
  );
