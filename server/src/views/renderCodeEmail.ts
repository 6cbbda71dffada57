import type { CodeMessage, CodePurpose } from '../mail/types.js';
import { COLORS, FONT_FAMILY } from './theme.js';

interface Email {
  subject: string;
  text: string;
  html: string;
}

interface Wording {
  codeName: string;
  instruction: string;
}

const WORDING: Record<CodePurpose, Wording> = {
  signIn: {
    codeName: 'sign-in code',
    instruction: 'Enter it in Bellhour to sync your alarms and settings.',
  },
  deleteAccount: {
    codeName: 'account deletion code',
    instruction:
      'Enter it on the deletion page to permanently delete your account with its synced alarms and settings.',
  },
};

const FOOTER =
  'If you didn’t ask for this code, you can ignore this message. Never share the code with anyone.';

/** Tables and inline styles are what mail clients support. Nothing is loaded remotely. */
export function renderCodeEmail({
  code,
  purpose,
  lifetimeMinutes,
}: CodeMessage): Email {
  const { codeName, instruction } = WORDING[purpose];
  const subject = `${code} is your Bellhour ${codeName}`;
  const details = `${instruction} It works once, for ${lifetimeMinutes} minutes.`;
  const text = `Your Bellhour ${codeName} is ${code}.\n\n${details}\n\n${FOOTER}\n`;
  const html = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>${subject}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="${COLORS.background}">
    <tr><td align="center" style="padding:32px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:${FONT_FAMILY};text-align:left">
        <tr><td style="padding-bottom:16px;font-size:20px;font-weight:600;color:${COLORS.accent}">Bellhour</td></tr>
        <tr><td bgcolor="${COLORS.surface}" style="padding:24px;border:1px solid ${COLORS.border};border-radius:8px">
          <h1 style="margin:0;font-size:22px;line-height:28px;font-weight:600;color:${COLORS.textPrimary}">Your ${codeName}</h1>
          <p style="margin:16px 0;padding:16px 0 16px 8px;border:1px solid ${COLORS.accent};border-radius:10px;background:${COLORS.backgroundGradientStart};font-size:36px;line-height:42px;font-weight:600;letter-spacing:8px;text-align:center;color:${COLORS.accent}">${code}</p>
          <p style="margin:0;font-size:15px;line-height:22px;color:${COLORS.textPrimary}">${details}</p>
        </td></tr>
        <tr><td style="padding-top:16px;font-size:13px;line-height:19px;color:${COLORS.textSecondary}">${FOOTER}</td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>`;
  return { subject, text, html };
}
