import type { TemplateResult } from 'lit-html';

/** One tab of the console, at `#id` or `#id/detail`. Its view is drawn again twice a second while it shows. */
export type Panel = {
  id: string;
  title: string;
  view: (detail: string | undefined) => Promise<TemplateResult>;
};
