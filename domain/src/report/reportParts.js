import { formatDate } from '../time/localTime.js';
import { markup } from './markup.js';
import { REPORT_COLOURS } from './reportStyles.js';
import { reportWords } from './reportWords.js';

const MARKS = {
  good: markup`<circle cx="8" cy="8" r="8" fill="${REPORT_COLOURS.good}"/><path d="M4.4 8.3l2.5 2.5 4.7-5.2" fill="none" stroke="#FFFFFF" stroke-width="1.8"/>`,
  caution: markup`<circle cx="8" cy="8" r="8" fill="${REPORT_COLOURS.caution}"/><path d="M8 3.6v5.6M8 10.7v1.8" stroke="#FFFFFF" stroke-width="1.9"/>`,
  muted: markup`<circle cx="8" cy="8" r="7.2" fill="none" stroke="${REPORT_COLOURS.muted}" stroke-width="1.4"/>`,
};

export const mark = (tone) =>
  markup`<svg class="fixed" xmlns="http://www.w3.org/2000/svg" width="14" height="14" viewBox="0 0 16 16">${MARKS[tone]}</svg>`;

export const sectionHeading = (title, count) =>
  markup`<div class="row section"><h2 class="fill">${title}</h2><div class="fixed muted">${count}</div></div>`;

/** The time alone, or with its date when it falls on another day than the check-in. */
export const whenText = ({ evidence, brand }, { date, time }) =>
  date === evidence.checkIn.date ? time : `${time} (${formatDate(date, brand.language, 'short')})`;

export function noticeTexts({ evidence: { photoGap, notices }, brand }) {
  const words = reportWords(brand.language);
  const gap = photoGap ? [words.photosMissing(photoGap.missing, photoGap.all)] : [];
  return [...gap, ...notices.map((flag) => words.notices[flag])];
}
