import { tidyLine, toLatinDigits } from './typing.js';

// Decomposing turns the hamza of أ إ آ ؤ ئ into a mark, so it goes with the vowel marks and accents.
const MARKS_AND_TATWEEL = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640/g;

const fold = (text) =>
  toLatinDigits(tidyLine(text))
    .toLowerCase()
    .normalize('NFKD')
    .replace(MARKS_AND_TATWEEL, '')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/ٱ/g, 'ا');

/** The items whose text holds every typed word, however either of them is spelled. */
export const search = (items, query, textOf) => {
  const words = fold(query).split(/[ -]/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    // Names such as عبد الله and El-Sayed are written both joined and apart.
    const text = fold(textOf(item)).replace(/[ -]/g, '');
    return words.every((word) => text.includes(word));
  });
};
