import fc from 'fast-check';
import { expect, it } from 'vitest';
import { html } from '../../src/html/html';
import { renderMail } from '../../src/mail/render-mail';

const MARKUP = '<img src="x">';
const content = {
  to: 'user@example.com',
  subject: MARKUP,
  heading: MARKUP,
  paragraphs: [MARKUP],
  action: { label: MARKUP, url: `https://example.com/${MARKUP}` },
  code: { label: MARKUP, value: MARKUP },
  footer: MARKUP,
};

it('escapes every character that can end an element or an attribute', () => {
  fc.assert(fc.property(fc.string(), (text) => {
    expect(html`${text}`.markup).not.toMatch(/[<>"']/);
  }), { seed: 1 });
});

it('inserts nested templates without escaping them twice', () => {
  expect(html`<ul>${['A & B', 'C'].map(item => html`<li>${item}</li>`)}</ul>`.markup).toBe('<ul><li>A &amp; B</li><li>C</li></ul>');
});

it('omits false, null and undefined, but not 0', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});

it('escapes every field in the HTML part of a mail', () => {
  expect(renderMail(content).html).not.toContain('<img');
});

it('does not escape the text part of a mail', () => {
  expect(renderMail(content).text).toContain(`https://example.com/${MARKUP}`);
});
