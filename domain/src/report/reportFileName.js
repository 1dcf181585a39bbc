import { fold } from '../text/fold.js';
import { reportWords } from './reportWords.js';

/** `proof-of-service-north-plaza-2030-01-31.pdf`, in letters that every mail program and disk accepts. */
export function reportFileName({ brand, evidence }) {
  const words = fold(`${reportWords(brand.language).title} ${evidence.site.name.slice(0, 60)}`).match(/[a-z0-9]+/g);
  return `${words.join('-')}-${evidence.checkIn.date}.pdf`;
}
