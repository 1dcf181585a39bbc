import { inkOn, textOn } from '../colour.js';

export const REPORT_COLOURS = {
  text: '#1B2230',
  muted: '#565E6E',
  line: '#DCE0E7',
  panel: '#F3F5F8',
  good: '#256B2A',
  caution: '#8F4E00',
  cautionTint: '#FFF2DE',
};

// Flexbox and plain blocks only: Chromium, WebKit and the server's engine all draw these alike.
export function reportStyles({ brand, page }) {
  const { text, muted, line, panel, good, caution, cautionTint } = REPORT_COLOURS;
  return `
@page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }
* { box-sizing: border-box; }
body { margin: 0; font-family: 'Noto Sans', -apple-system, Roboto, sans-serif; font-size: 13px; line-height: 1.4;
  color: ${text}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1, h2, h3 { margin: 0; font-weight: 700; }
.whole { break-inside: avoid; page-break-inside: avoid; }
.row { display: flex; gap: 12px; }
.centred { align-items: center; }
.fill { flex: 1 1 0; min-width: 0; }
.fixed { flex: none; }
.muted { color: ${muted}; }
.small { font-size: 11px; }
.strong { font-weight: 700; }
.good { color: ${good}; }
.caution { color: ${caution}; }
.label { font-size: 11px; color: ${muted}; }
.band { padding: 16px 20px; gap: 16px; border-radius: 8px; background: ${brand.colour}; color: ${textOn(brand.colour)}; }
.plate { padding: 6px; border-radius: 6px; background: #FFFFFF; }
.logo { display: block; height: 48px; width: auto; max-width: 170px; object-fit: contain; }
.company { font-size: 19px; line-height: 1.25; font-weight: 700; }
.issue { text-align: right; }
.heading { margin-top: 22px; }
h1 { font-size: 26px; line-height: 1.2; }
.address { margin-top: 3px; font-size: 14px; }
.parties { margin-top: 14px; }
.wide { flex: 2 1 12px; min-width: 0; }
.tiles { margin-top: 16px; }
.tile { padding: 11px 14px; border-radius: 8px; background: ${panel}; }
.figure { font-size: 24px; line-height: 1.25; font-weight: 700; }
.verdict { margin-top: 4px; gap: 5px; font-size: 12px; font-weight: 700; }
.notice { margin-top: 10px; padding: 8px 14px; border-radius: 8px; background: ${cautionTint}; color: ${caution}; }
.section { margin-top: 22px; padding-bottom: 5px; align-items: baseline; border-bottom: 2px solid ${brand.colour}; }
h2 { font-size: 16px; color: ${inkOn(brand.colour)}; }
h3 { margin-top: 12px; font-size: 13px; }
.task { padding: 6px 0; gap: 9px; border-bottom: 1px solid ${line}; }
.result { width: 62px; text-align: right; font-size: 12px; font-weight: 700; }
.strip { padding-top: 8px; gap: 8px; }
.phase { height: 24px; }
.photo { display: block; width: 100%; object-fit: contain; border-radius: 4px; background: ${panel}; }
.legend { margin-top: 3px; font-size: 11px; line-height: 1.3; }
.method { margin-top: 6px; font-size: 10px; }
.method + .method { margin-top: 0; }
.footer { width: 100%; font-size: 10px; }
`;
}
