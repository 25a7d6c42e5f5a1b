import type { Mail } from '../../mailbox';
import type { Panel } from './panel';
import { html } from 'lit-html';
import { read } from './api';

const LINK = /((?:https?|porchlight):\/\/[^\s<>"]*[^\s<>".,)])/;

function withLinks(text: string) {
  return text.split(LINK).map((part, index) => (index % 2
    ? html`<a href=${part} target="_blank">${part}</a>`
    : part));
}

function mailCard({ subject, to, at, text }: Mail) {
  return html`
    <article class="card">
      <div>
        <h2>${subject}</h2>
        <p class="muted">To ${to} · ${new Date(at).toLocaleString('en-GB')}</p>
      </div>
      <pre>${withLinks(text.trim())}</pre>
    </article>
  `;
}

export const mailPanel: Panel = {
  id: 'mail',
  title: 'Mail',
  async view() {
    const mail = await read<Mail[]>('/mail');
    if (mail.length > 0)
      return html`<div class="stack">${mail.toReversed().map(mailCard)}</div>`;
    return html`
      <div class="card empty">
        <h2>No mail yet</h2>
        <p class="muted">Codes, invitations and alerts arrive here, whoever they are addressed to. None leaves this computer.</p>
      </div>
    `;
  },
};
