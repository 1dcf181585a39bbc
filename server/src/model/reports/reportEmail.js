import { textOn } from '@proof/domain/colour';
import { markup } from '@proof/domain/report/markup';
import { reportFileName } from '@proof/domain/report/reportFileName';
import { noticeTexts, whenText } from '@proof/domain/report/reportParts';
import { REPORT_COLOURS } from '@proof/domain/report/reportStyles';
import { reportWords } from '@proof/domain/report/reportWords';
import { formatDate } from '@proof/domain/time/localTime';
import { senderOf } from '../../external/mail/compose.js';

function factsOf(report, words) {
  const { site, crew, checkIn, checkOut, checklist, offset } = report.evidence;
  // There are two when the clocks changed during the visit.
  const offsets = offset.split(' / ');
  const stopText = (stop, zone) =>
    [
      `${whenText(report, stop)} (${zone})`,
      stop.verified ? words.verified : words.unverified,
      stop.distance ? words.fromSite(stop.distance) : words.noPosition,
    ].join(' · ');
  const doneCount = words.doneCount(checklist.filter(({ done }) => done).length, checklist.length);
  return [
    [words.email.address, site.address],
    [words.crew, crew.join(', ')],
    [words.checkIn, stopText(checkIn, offsets[0])],
    [words.checkOut, stopText(checkOut, offsets.at(-1))],
    [words.duration, report.timeOnSite],
    [words.checklist, checklist.length > 0 && doneCount],
    [words.photos, String(report.photoIds.length)],
  ].filter(([, value]) => value);
}

// Tables and inline styles, which is all that mail programs agree on.
function emailHtml(brand, words, { summary, facts, notices, link, verifyUrl }) {
  const { text, muted, line, caution, cautionTint } = REPORT_COLOURS;
  const branded = `background:${brand.colour};color:${textOn(brand.colour)};font-weight:bold;border-radius:6px`;
  const cell = `padding:8px 0;border-top:1px solid ${line};vertical-align:top`;
  const factRow = ([label, value]) =>
    markup`<tr><td style="${cell};width:140px;color:${muted}">${label}</td><td style="${cell}">${value}</td></tr>`;
  return markup`
    <div lang="${brand.language}" style="max-width:600px;overflow-wrap:break-word;font:15px/1.45 Arial,sans-serif;color:${text}">
      <div style="${branded};padding:16px 20px;font-size:18px">${brand.name}</div>
      <p>${summary} ${words.email.attached}</p>
      <table role="presentation" style="width:100%;table-layout:fixed;border-collapse:collapse;font:inherit">${facts.map(factRow)}</table>
      ${notices.map((notice) => markup`<p style="padding:10px;background:${cautionTint};color:${caution}">${notice}</p>`)}
      <p><a href="${link}" style="${branded};display:inline-block;padding:12px 20px;text-decoration:none">${words.email.portal}</a></p>
      <p style="font-size:13px;color:${muted}">${words.email.reply}<br><a href="${verifyUrl}" style="color:${muted}">${words.verify}</a></p>
    </div>`.toString();
}

/** The email of one round, but for its recipients. Its text gives the server's facts, whoever built the PDF. */
export function reportEmail({ publicUrl, mailFrom }, { report, bytes }, roundId) {
  const { brand, evidence } = report;
  const words = reportWords(brand.language);
  const dateAs = (style) => formatDate(evidence.checkIn.date, brand.language, style);
  const summary = words.email.summary(brand.name, evidence.site.name, dateAs('long'));
  const [facts, notices] = [factsOf(report, words), noticeTexts(report)];
  const link = `${publicUrl}/app/visits/${evidence.visitId}`;
  const verifyUrl = `${publicUrl}/app/verify`;
  return {
    fromName: brand.name,
    messageId: `<${roundId}@${senderOf(mailFrom).address.split('@').at(-1)}>`,
    subject: words.email.subject(evidence.site.name, dateAs('medium')),
    text: [
      `${summary} ${words.email.attached}`,
      facts.map(([label, value]) => `${label}: ${value}`).join('\n'),
      ...notices,
      `${words.email.portal}: ${link}`,
      words.email.reply,
      `${words.verify}: ${verifyUrl}\n`,
    ].join('\n\n'),
    html: emailHtml(brand, words, { summary, facts, notices, link, verifyUrl }),
    attachments: [{ filename: reportFileName(report), content: bytes, contentType: 'application/pdf' }],
  };
}
