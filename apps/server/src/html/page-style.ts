/** The stylesheet of every server-rendered page. The colours are the app's theme tokens. */
export const PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --ground: #f9fafb; --card: #fff; --field: #f3f4f6; --wash: #7878801f; --line: #e5e7eb; --outline: #737373;
  --ink: #1b1b1b; --muted: #666; --accent-ink: #3f6212; --danger: #b91c1c; --danger-soft: #fee2e2;
  --glow: #dcf5d3; --glow-sky: #dcf4fb;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #09090b; --card: #1c1c1e; --field: #262626; --wash: #78788047; --line: #2e2e30; --outline: #8a8a8a;
    --ink: #fff; --muted: #a3a3a3; --accent-ink: #bef264; --danger: #f87171; --danger-soft: #3b1515;
    --glow: #324518; --glow-sky: #1b2311;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 24px 16px;
  font: 16px/1.4 Inter, system-ui, sans-serif; color: var(--ink); overflow-wrap: anywhere;
  background:
    radial-gradient(80% 45% at 25% 0, var(--glow), transparent),
    radial-gradient(80% 35% at 80% 20%, var(--glow-sky), transparent),
    var(--ground);
}
main { display: grid; gap: 24px; width: 100%; max-width: 448px; }
header { display: grid; gap: 16px; padding: 0 8px; }
.brand { display: flex; align-items: center; gap: 12px; font-size: 18px; font-weight: 700; }
h1 { font-size: 30px; line-height: 1.2; }
h2 { font-size: 18px; }
section, form, fieldset { display: grid; gap: 16px; }
section { padding: 20px; border: 1px solid var(--line); border-radius: 24px; background: var(--card); box-shadow: 0 2px 8px #0000000d; }
fieldset { gap: 4px; padding: 0; border: 0; }
ul { display: grid; gap: 6px; padding-left: 20px; }
a { color: var(--accent-ink); }
label, legend { display: grid; gap: 6px; font-size: 14px; font-weight: 500; color: var(--muted); }
input, select { min-height: 48px; padding: 0 12px; border: 1.5px solid var(--line); border-radius: 12px; font: inherit; font-size: 16px; color: var(--ink); background: var(--field); }
label.choice { display: flex; align-items: center; gap: 12px; min-height: 44px; font-size: 16px; color: var(--ink); }
label.choice input { flex: none; width: 22px; min-height: 22px; accent-color: var(--accent-ink); }
button, .button {
  display: grid; place-items: center; width: 100%; min-height: 48px; padding: 8px 24px; border: 0; border-radius: 24px;
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; color: #0f0f0f; background: #a3e635; cursor: pointer;
}
button:active, .button:active { opacity: .6; }
:focus-visible { outline: 2px solid var(--outline); outline-offset: 2px; }
.secondary { color: var(--ink); background: var(--wash); }
.muted { font-size: 14px; color: var(--muted); }
.error { padding: 12px 16px; border-radius: 16px; font-size: 14px; color: var(--danger); background: var(--danger-soft); }
.code { padding: 12px; border-radius: 12px; font: 700 24px ui-monospace, monospace; letter-spacing: 2px; text-align: center; background: var(--field); user-select: all; }
`;
