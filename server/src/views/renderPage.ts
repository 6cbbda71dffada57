import { COLORS, FONT_FAMILY } from './theme.js';

const LOGO = `<svg viewBox="0 0 120 120" width="32" height="32" aria-hidden="true" fill="none" stroke-linecap="round">
  <circle cx="60" cy="60" r="55" stroke="${COLORS.border}" stroke-width="9.5"/>
  <path stroke="currentColor" stroke-width="9.5" d="M60,5 A55,55 0 1 1 5,60"/>
  <path fill="currentColor" d="M60,33 C50,33 43.5,40.5 43.5,50 C43.5,60.5 40.8,64.8 37.2,69.2 C35.2,71.7 36.8,75 40,75 L80,75 C83.2,75 84.8,71.7 82.8,69.2 C79.2,64.8 76.5,60.5 76.5,50 C76.5,40.5 70,33 60,33 Z"/>
  <path stroke="currentColor" stroke-width="5" d="M55.5,82 A5.5,5.5 0 0 0 64.5,82"/>
</svg>`;

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; font: 0.9375rem/1.45 ${FONT_FAMILY}; color: ${COLORS.textSecondary};
    background: ${COLORS.background} linear-gradient(${COLORS.backgroundGradientStart}, ${COLORS.background}) top / 100% 260px no-repeat; }
  main { max-width: 29.5rem; margin: 0 auto; padding: 32px 16px; }
  header { display: flex; gap: 12px; align-items: center; margin-bottom: 32px; font-size: 1.25rem; font-weight: 600; color: ${COLORS.accent}; }
  h1, h2, label, strong { font-weight: 600; color: ${COLORS.textPrimary}; }
  h1 { margin: 0 0 8px; font-size: 1.375rem; }
  h2 { margin: 0; font-size: inherit; }
  p { margin: 0; overflow-wrap: anywhere; }
  form, section { margin-top: 24px; }
  section { padding: 16px; border: 1px solid ${COLORS.border}; border-radius: 8px; background: ${COLORS.surface}; }
  section p + h2 { margin-top: 16px; }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; font: inherit; font-size: 1rem; }
  input { margin-top: 8px; border: 1px solid ${COLORS.textSecondary}; border-radius: 10px; background: ${COLORS.surface}; color: ${COLORS.textPrimary}; }
  input[name=code] { font-size: 1.375rem; letter-spacing: 0.3em; font-variant-numeric: tabular-nums; }
  input[aria-invalid] { border-color: ${COLORS.danger}; }
  button { margin-top: 16px; border: 0; border-radius: 8px; background: ${COLORS.accent}; color: ${COLORS.onAccent}; font-weight: 600; cursor: pointer; }
  button:hover, button:active { opacity: 0.85; }
  button.destructive { background: ${COLORS.danger}; }
  button.secondary { margin: 0; background: none; color: ${COLORS.accent}; }
  form + form { margin-top: 4px; }
  :focus-visible { outline: 2px solid ${COLORS.accent}; outline-offset: 2px; }
  [role=alert] { margin-top: 8px; color: ${COLORS.danger}; }
`;

/** Both arguments are HTML: the caller escapes user input. */
export function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>${title} · Bellhour</title>
  <link rel="icon" href="data:,">
  <style>${STYLES}</style>
</head>
<body>
  <main>
    <header>${LOGO}Bellhour</header>
    <h1>${title}</h1>
    ${content}
  </main>
</body>
</html>`;
}
