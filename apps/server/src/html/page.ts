import type { FastifyReply } from 'fastify';
import { hash } from 'node:crypto';
import { Html, html } from './html';
import { PAGE_STYLE } from './page-style';

type Page = {
  title: string;
  content: Html;
  /** For a form whose response redirects to another site: browsers apply `form-action` to every redirect. */
  allowsExternalRedirect?: boolean;
};

const BASE_POLICY = `default-src 'none'; style-src 'sha256-${hash('sha256', PAGE_STYLE, 'base64')}'; img-src data:; base-uri 'none'; frame-ancestors 'none'`;

const LOGO = html`<svg width="56" height="56" viewBox="0 0 96 96" aria-hidden="true">
  <linearGradient id="beam" x2="0" y2="1"><stop stop-color="#a3e635" stop-opacity=".7"/><stop offset="1" stop-color="#a3e635" stop-opacity="0"/></linearGradient>
  <rect width="96" height="96" rx="24" fill="#18181b"/>
  <path d="M39 60h18l21 32H18z" fill="url(#beam)"/>
  <g stroke="#f8fafc" stroke-width="3" stroke-linejoin="round">
    <circle cx="48" cy="16" r="4" fill="none"/><path d="M34 34h28l-5 26H39z" fill="#a3e635"/><path d="M44 22h8l15 12H29z" fill="#f8fafc"/>
  </g>
  <circle cx="48" cy="46" r="5.5" fill="#fff"/>
</svg>`;

function renderPage({ title, content }: Page): Html {
  return html`<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Porchlight</title>
  <link rel="icon" href="data:,">
  <style>${new Html(PAGE_STYLE)}</style>
</head>
<body>
  <main>
    <header><p class="brand">${LOGO}Porchlight</p><h1>${title}</h1></header>
    <section>${content}</section>
  </main>
</body>
</html>`;
}

/** Sends `page` with headers that forbid scripts, inline styles, framing, caching and indexing. Helmet adds `Referrer-Policy: no-referrer`. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const policy = page.allowsExternalRedirect
    ? BASE_POLICY
    : `${BASE_POLICY}; form-action 'self'`;
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy': policy,
      'cache-control': 'no-store',
      'x-frame-options': 'DENY',
      'x-robots-tag': 'noindex',
    })
    .send(renderPage(page).markup);
}
