const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const windows = repeat(
  24,
  (n) =>
    `<rect x="${430 + (n % 8) * 112}" y="${330 + Math.floor(n / 8) * 150}" width="76" height="100" fill="#5B86A6"/>`,
);
const tree = (x) =>
  `<rect x="${x - 16}" y="720" width="32" height="220" fill="#6B4A2F"/><circle cx="${x}" cy="660" r="140" fill="#3E7D3A"/>`;

/** An office front with a lawn, as an SVG, for the camera to see. */
export const drawScene = () =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1728" height="1296">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6FB1E8"/><stop offset="1" stop-color="#E6F2FA"/></linearGradient>
    <rect width="1728" height="900" fill="url(#sky)"/>
    <rect y="900" width="1728" height="396" fill="#69A84F"/>
    <rect x="380" y="270" width="960" height="640" fill="#E4D8C4"/>
    <rect x="356" y="244" width="1008" height="34" fill="#8B7B66"/>
    ${windows}
    <rect x="790" y="770" width="140" height="140" fill="#35424D"/>
    <path d="M790 910h140l190 386H600z" fill="#C9C9C4"/>
    ${tree(190)}${tree(1540)}
  </svg>`);
