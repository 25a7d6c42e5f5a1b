:root {
  color-scheme: light dark;
  --ground: light-dark(#f9fafb, #09090b);
  --glow: light-dark(#dcf5d3, #26350f);
  --card: light-dark(#fff, #1c1c1e);
  --field: light-dark(#eef0f3, #2c2c2e);
  --line: light-dark(#e5e7eb, #2e2e30);
  --ink: light-dark(#1b1b1b, #fff);
  --muted: light-dark(#5c5c5c, #b5b5b5);
  --accent: #a3e635;
  --accent-ink: light-dark(#3f6212, #bef264);
  --good: light-dark(#047857, #34d399);
  --good-soft: light-dark(#d1fae5, #0c2e23);
  --warning: light-dark(#92400e, #fbbf24);
  --warning-soft: light-dark(#fef3c7, #36280b);
}

* { box-sizing: border-box; margin: 0; }
html { background: radial-gradient(900px 420px at 30% 0, var(--glow), transparent) no-repeat var(--ground); min-height: 100%; }
body { max-width: 1440px; margin: auto; padding: 0 16px 48px; color: var(--ink); font: 15px/1.4 Inter, system-ui, sans-serif; }
h1 { font-size: 20px; }
h2 { font-size: 17px; }
h3 { font-size: 15px; overflow-wrap: anywhere; }
a { color: var(--accent-ink); }
code, pre { font: 13px/1.5 ui-monospace, monospace; overflow-wrap: anywhere; }
pre { white-space: pre-wrap; }
ul, ol { padding: 0; list-style: none; }
:focus-visible { outline: 2px solid var(--accent-ink); outline-offset: 2px; }

header { display: flex; flex-wrap: wrap; align-items: center; gap: 12px 24px; padding: 20px 0 24px; }
header nav { flex: 1; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 12px; }
.sections { gap: 24px; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr) 340px; align-items: start; gap: 24px; }
.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(280px, 1fr)); gap: 12px; }
.grow { flex: 1; min-width: 0; }
.muted { color: var(--muted); font-size: 13px; }
.reading { font-size: 22px; font-weight: 700; font-variant-numeric: tabular-nums; }
.card { display: flex; flex-direction: column; gap: 12px; padding: 16px; border: 1px solid var(--line); border-radius: 16px; background: var(--card); }
.empty { align-items: center; padding: 48px 16px; text-align: center; }
.badge { padding: 2px 10px; border-radius: 12px; background: var(--warning-soft); color: var(--warning); font-size: 12px; font-weight: 600; }
.badge.good { background: var(--good-soft); color: var(--good); }
.notice { position: sticky; top: 12px; z-index: 1; margin-bottom: 16px; padding: 12px 16px; border-radius: 12px; background: var(--warning-soft); color: var(--warning); }

button, .button, input, select { min-height: 44px; border: 0; background: var(--field); color: inherit; font: inherit; }
button, .button { display: inline-flex; min-width: 44px; align-items: center; justify-content: center; padding: 0 16px; border-radius: 22px; font-size: 14px; font-weight: 600; text-decoration: none; cursor: pointer; }
:is(button, .button):hover { filter: brightness(0.96); }
:is(button, .button):active { scale: 0.96; }
button:disabled { opacity: 0.5; cursor: default; }
button.primary, .button.primary { background: var(--accent); color: #0f0f0f; }
button.quiet { padding: 0 8px; background: none; color: var(--muted); font-size: 13px; font-weight: 500; }
button.grow { padding: 0 8px; }
:is(button, .button):is([aria-current='page'], [aria-pressed='true']) { background: var(--ink); color: var(--card); }
input, select { width: 100%; min-width: 0; padding: 0 12px; border-radius: 12px; color: var(--ink); font-size: 15px; }
label { display: grid; gap: 4px; color: var(--muted); font-size: 13px; }
form.row { align-items: end; }
label.check { display: flex; min-height: 44px; align-items: center; gap: 12px; color: inherit; font-size: inherit; cursor: pointer; }
label.check input { width: 20px; min-height: 20px; accent-color: var(--accent); }

.label { align-items: center; gap: 4px; background: #fff; color: #1b1b1b; }
.label code { font-size: 20px; font-weight: 700; user-select: all; }

.device { --light: transparent; padding-bottom: 4px; background: linear-gradient(color-mix(in srgb, var(--light) 18%, transparent), transparent 70%) var(--card); }
.device.apart { border: 1px dashed var(--muted); }
.device.apart svg { opacity: 0.35; }
.device svg { width: 52px; height: 52px; fill: none; stroke: var(--muted); stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round; overflow: visible; }
.device .lit { fill: var(--light); filter: drop-shadow(0 0 6px var(--light)); transition: fill 0.3s; }
.device .upkeep { margin: auto -8px 0; gap: 0; }
.device .blinking { animation: blink 0.5s 4; }
@keyframes blink { 50% { opacity: 0.1; } }

@media (width < 800px) {
  .columns { grid-template-columns: minmax(0, 1fr); }
  header nav { flex-basis: 100%; order: 1; }
}
@media (prefers-reduced-motion) { * { animation: none !important; transition: none !important; } }
