import type { Mail } from './mailer';
import { html } from '../html/html';

/** Every string is plain text. The HTML part escapes it. */
export type MailContent = {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  code?: { label: string; value: string };
  /** Why the recipient gets this message, or what to do if it is unexpected. */
  footer: string;
};

const FONT_FAMILY = 'Inter, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif';

function renderText({ heading, paragraphs, action, code, footer }: MailContent): string {
  const blocks = [
    heading,
    ...paragraphs,
    action && `${action.label}:\n${action.url}`,
    code && `${code.label}\n${code.value}`,
    footer,
    '-- \nPorchlight\n',
  ];
  return blocks.filter(Boolean).join('\n\n');
}

// Mail clients need tables and inline styles. The stylesheet only adds the dark theme, for those that support it.
function renderHtml({ subject, heading, paragraphs, action, code, footer }: MailContent): string {
  return html`<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${subject}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .ground { background: #09090b !important; color: #ffffff !important; }
      .card { background: #1c1c1e !important; color: #ffffff !important; border-color: #2e2e30 !important; }
      .code { background: #262626 !important; }
      .muted { color: #a3a3a3 !important; }
    }
  </style>
</head>
<body class="ground" style="margin: 0; padding: 24px 16px; background: #f9fafb;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; font: 16px/24px ${FONT_FAMILY}; word-break: break-word;">
    <tr><td style="padding: 18px 24px; border-radius: 24px 24px 0 0; border-bottom: 3px solid #a3e635; background: #18181b; color: #ffffff; font-size: 18px; font-weight: 700;">Porch<span style="color: #a3e635;">light</span></td></tr>
    <tr><td class="card" style="padding: 24px; border: 1px solid #e5e7eb; border-top: 0; border-radius: 0 0 24px 24px; background: #ffffff; color: #1b1b1b;">
      <h1 style="margin: 0; font-size: 24px; line-height: 30px;">${heading}</h1>
      ${paragraphs.map(paragraph => html`<p style="margin: 12px 0 0;">${paragraph}</p>`)}
      ${action && html`<p style="margin: 24px 0 0;"><a href="${action.url}" style="display: block; padding: 12px 24px; border-radius: 24px; background: #a3e635; color: #0f0f0f; font-weight: 600; text-align: center; text-decoration: none;">${action.label}</a></p>`}
      ${code && html`<p class="muted" style="margin: 24px 0 8px; color: #666666; font-size: 14px; line-height: 20px;">${code.label}</p>
      <p class="code" style="margin: 0; padding: 14px; border-radius: 12px; background: #f3f4f6; font: 700 24px/28px Menlo, Consolas, monospace; letter-spacing: 2px; text-align: center;">${code.value}</p>`}
    </td></tr>
    <tr><td class="muted" style="padding: 16px 24px; color: #666666; font-size: 13px; line-height: 18px;">${footer}</td></tr>
  </table>
</body>
</html>`.markup;
}

export function renderMail(content: MailContent): Mail {
  return {
    to: content.to,
    subject: content.subject,
    text: renderText(content),
    html: renderHtml(content),
  };
}
