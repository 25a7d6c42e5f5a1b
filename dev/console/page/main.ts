import type { TemplateResult } from 'lit-html';
import type { Welcome } from '../views';
import { html, nothing, render } from 'lit-html';
import { actions, read } from './api';
import { housePanel } from './house/house-panel';
import { mailPanel } from './mail-panel';
import { vendorsPanel } from './vendors-panel';

const PANELS = [
  housePanel,
  mailPanel,
  vendorsPanel,
];
const REDRAW_EVERY = 500;

const { appUrl } = await read<Welcome>('/welcome');
let content: TemplateResult | undefined;
let failedAction: string | null = null;
let latestDraw = 0;

async function draw(): Promise<void> {
  const thisDraw = ++latestDraw;
  const [id, detail] = location.hash.slice(1).split('/');
  const panel = PANELS.find(other => other.id === id) ?? housePanel;
  const view = await panel.view(detail).catch((error: Error) => error);
  if (thisDraw !== latestDraw)
    return;
  const problem = view instanceof Error
    ? view.message
    : failedAction;
  if (!(view instanceof Error))
    content = view;

  render(html`
    <header>
      <div class="row"><img src="/lantern.svg" alt="" width="40" height="40"><h1>Porchlight console</h1></div>
      <nav class="row">
        ${PANELS.map(({ id, title }) => html`<a class="button" href="#${id}" aria-current=${id === panel.id && 'page'}>${title}</a>`)}
      </nav>
      ${appUrl && html`<a class="button primary" href=${appUrl} target="_blank">Open the app</a>`}
    </header>
    <main>
      ${problem
        ? html`<p class="notice" role="alert">${problem}</p>`
        : nothing}
      ${content}
    </main>
  `, document.body);
}

async function keepDrawing(): Promise<void> {
  if (!document.hidden)
    await draw();
  setTimeout(keepDrawing, REDRAW_EVERY);
}

actions.addEventListener('acted', (event) => {
  failedAction = (event as CustomEvent<string | null>).detail;
  void draw();
});
addEventListener('hashchange', () => {
  failedAction = null;
  void draw();
});
await keepDrawing();
