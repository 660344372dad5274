// "Abd" and "Abu" are only half of a name, so they keep the word that follows them.
const NAME = /(?:(?:عبد|أبو|ابو|abd(?: ?[aeu]l)?|abo?u) )?\S+/gi;
const ARABIC_LETTER = /[\u0600-\u06FF]/;

const namesIn = (fullName) => fullName.match(NAME);

export const firstNameOf = (fullName) => namesIn(fullName)[0];

export const initialsOf = (fullName) => {
  const [first, ...others] = namesIn(fullName);
  const letters = [first, ...others.slice(-1)].map(([letter]) => letter.toUpperCase());
  // Arabic letters that touch would join into a word.
  return letters.join(ARABIC_LETTER.test(fullName) ? ' ' : '');
};
