/** `North-Plaza-2030-01-31`, to name a file that is saved from a visit. */
export const fileStemOf = ({ site, date }) => `${site.name.replace(/[^\p{L}\p{N}]+/gu, '-').slice(0, 60)}-${date}`;
