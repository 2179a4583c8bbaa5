import { hash } from 'node:crypto';

import { SIGN_IN_CODE_VALIDITY_MINUTES } from '@phasecrest/domain';

import type { HttpHandler } from '../http/handler';

const PAGE_STYLE = `
  body { display: grid; place-content: center; min-height: 90vh; margin: 0; padding: 0 24px;
    background: #050608; color: #f4f6ff; font: 16px/1.5 system-ui, sans-serif; text-align: center; }
  h1 { margin: 0; font-size: 24px; }
  p { max-width: 340px; margin: 8px 0 24px; color: #c5cadb; }
  a { display: block; padding: 12px; border-radius: 8px; background: #a78bfa; color: #0b0e15;
    font-weight: 600; text-decoration: none; }
`;

const PAGE_SCRIPT = `document.querySelector('a').href += '?' + location.hash.slice(1);`;

const PAGE_HTML = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Phasecrest</title>
<style>${PAGE_STYLE}</style>
<main>
  <h1>Sign in to Phasecrest</h1>
  <p>Continue on the phone that has the app. Your link works once, within
    ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes of your request.</p>
  <a href="phasecrest://sign-in">Open the app</a>
</main>
<script>${PAGE_SCRIPT}</script>
</html>`;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', PAGE_STYLE, 'base64')}'`,
  `script-src 'sha256-${hash('sha256', PAGE_SCRIPT, 'base64')}'`,
  "frame-ancestors 'none'",
].join('; ');

/**
 * Serves the static page that passes a magic link's code to the app, because mail clients strip
 * custom-scheme links. It redeems nothing, because mail scanners open links too.
 */
export const handleSignInPageRequest: HttpHandler = (_services, _request, response) => {
  response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY).type('html').send(PAGE_HTML);
};
