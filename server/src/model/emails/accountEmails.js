import { textOn } from '@proof/domain/colour';
import { markup } from '@proof/domain/report/markup';
import { WORDS } from './words.js';

const page = (language, intro, centrepiece, ...notes) =>
  String(markup`
    <!doctype html>
    <html lang="${language}">
    <body style="margin:0;padding:24px;font:16px/1.5 Arial,sans-serif;color:#1B1F2A">
      <div style="max-width:480px;margin:0 auto">
        <p>${intro}</p>
        <p style="margin:28px 0">${centrepiece}</p>
        ${notes.map((note) => markup`<p style="font-size:14px;color:#4A5060">${note}</p>`)}
      </div>
    </body>
    </html>`);

export function signInEmail(language, code) {
  const { codeSubject, codeIntro, codeNote } = WORDS[language];
  return {
    subject: codeSubject(code),
    text: [codeIntro, code, codeNote].join('\n\n'),
    html: page(language, codeIntro, markup`<b style="font-size:32px;letter-spacing:6px">${code}</b>`, codeNote),
  };
}

export function longCodeEmail(language, code) {
  const { longCodeSubject, longCodeIntro, longCodeNote } = WORDS[language];
  const grouped = code.match(/\d{4}/g).join(' ');
  return {
    subject: longCodeSubject,
    text: [longCodeIntro, grouped, longCodeNote].join('\n\n'),
    html: page(language, longCodeIntro, markup`<b style="font-size:26px">${grouped}</b>`, longCodeNote),
  };
}

export function inviteEmail({ name, language, brandColor }, { email, role }, publicUrl) {
  const words = WORDS[language];
  const [subject, intro, label, url] =
    role === 'client'
      ? [words.clientSubject(name), words.clientIntro(name), words.clientButton, `${publicUrl}/app/portal`]
      : [words.staffSubject(name), words.staffIntro(name), words.staffButton, `${publicUrl}/app`];
  // Crews often speak another language than the one that their company reports in.
  const translations = Object.values(WORDS)
    .filter((other) => role === 'crew' && other !== words)
    .map((other) => `${other.staffIntro(name)} ${other.inviteNote(email)}`);
  const notes = [words.inviteNote(email), ...translations];
  const style = `padding:14px 24px;border-radius:4px;font-weight:bold;text-decoration:none;background:${brandColor};color:${textOn(brandColor)}`;
  return {
    fromName: name,
    subject,
    text: [intro, `${label}: ${url}`, ...notes].join('\n\n'),
    html: page(language, intro, markup`<a href="${url}" style="${style}">${label}</a>`, ...notes),
  };
}
