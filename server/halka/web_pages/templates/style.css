/* The colours have the names and values of the app's src/theme/colors.js. */
:root {
  color-scheme: light dark;
  --feature-start: #0d2818;
  --feature-end: #1a5c2e;
  --on-feature: #ffffff;
  --feature-gold: #e0c480;
  --gold: #c9a96e;
  --background: #f8f4ea;
  --card: #fffdf8;
  --border: #e3dccb;
  --text: #1a1a2e;
  --text-muted: #5f6070;
  --primary: #1a5c2e;
  --on-primary: #ffffff;
  --primary-tint: #e8f5e9;
  --primary-soft: #9fc9a8;
  --gold-text: #7a5900;
  --danger: #b3261e;
  --danger-tint: #fbe9e7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1a2e;
    --card: #252545;
    --border: #3a3a5c;
    --text: #e8e8e8;
    --text-muted: #a0a0c0;
    --primary: #5cbf82;
    --on-primary: #0d2818;
    --primary-tint: #1a3a2e;
    --primary-soft: #36724f;
    --gold-text: #e0c480;
    --danger: #ff9c94;
    --danger-tint: #47262e;
  }
}

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  min-height: 100dvh;
  max-width: 34rem;
  margin: 0 auto;
  padding: 32px 16px 16px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main, .card { display: flex; flex-direction: column; gap: 12px; }
main { flex: 1; gap: 16px; }
header { display: grid; justify-items: center; gap: 8px; text-align: center; text-wrap: balance; }
h1 { font-size: 1.625rem; font-weight: 800; line-height: 1.25; }
h2 { font-size: 1.0625rem; font-weight: 700; }
dl { display: grid; grid-template-columns: auto 1fr; gap: 8px 16px; padding-bottom: 12px; border-bottom: 1px solid var(--border); }
dt, .muted { color: var(--text-muted); }
dd { font-weight: 600; text-align: end; }

.summary { text-align: center; }
.eyebrow { color: var(--gold-text); font-weight: 600; }
.error { color: var(--danger); font-weight: 600; }
.label { color: var(--text-muted); font-size: 0.8125rem; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--card); }

.emblem { width: 104px; margin-bottom: 8px; }
.dot { fill: var(--primary-soft); }
.gold-dot { fill: var(--gold); }
.star { fill: var(--primary-tint); stroke: var(--gold); stroke-width: 1.2; stroke-linejoin: round; }
.book { fill: none; stroke: var(--primary); stroke-width: 2; stroke-linejoin: round; }

.divider { display: flex; align-items: center; gap: 12px; width: 70%; margin-top: 8px; }
.divider::before, .divider::after { content: ""; flex: 1; height: 1px; background: var(--gold); }
.divider span { width: 8px; height: 8px; border: 1.5px solid var(--gold); rotate: 45deg; }

.feature { padding: 20px 8px 16px; border-radius: 20px; background: linear-gradient(135deg, var(--feature-start), var(--feature-end)); text-align: center; }
.feature .label { color: var(--feature-gold); }
.code {
  color: var(--on-feature);
  font-size: 2.25rem;
  font-weight: 800;
  letter-spacing: 0.18em;
  text-indent: 0.18em;
  -webkit-user-select: all;
  user-select: all;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.65; }
.secondary { border-color: var(--border); background: var(--card); color: var(--primary); }
.danger { background: var(--danger-tint); color: var(--danger); }

textarea { padding: 12px; border: 1.5px solid var(--text-muted); border-radius: 10px; background: none; color: inherit; font: inherit; font-size: 1.0625rem; resize: vertical; }
textarea[aria-invalid="true"] { border-color: var(--danger); }

nav { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 4px; font-size: 0.875rem; }
nav a { display: grid; place-items: center; min-height: 44px; padding: 0 10px; border-radius: 10px; color: var(--text-muted); }
nav a[aria-current="true"] { background: var(--primary-tint); color: var(--primary); font-weight: 600; text-decoration: none; }
