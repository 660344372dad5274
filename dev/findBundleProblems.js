import { parse } from 'node:path';

const MAX_BYTECODE_BYTES = 8_000_000;
const ICON_FONT = 'MaterialCommunityIcons';

const findDevCode = ({ sources }) => sources.filter((path) => /^\/(dev|test|bench)\//.test(path));

const findUnwantedFonts = ({ sources, sourcesContent }) => {
  const appCode = sourcesContent
    .filter((_, index) => sources[index].startsWith('/src/'))
    .join('\n');
  const isTextFontInUse = (font) => font.startsWith('IBMPlexSansArabic_') && appCode.includes(font);

  return sources
    .filter((path) => /\.(ttf|otf)$/.test(path))
    .map((path) => parse(path).name)
    .filter((font) => font !== ICON_FONT && !isTextFontInUse(font));
};

/** What is wrong with a release bundle, given its file's name and size and its source map. */
export const findBundleProblems = ({ file, bytes, sourceMap }) => {
  const problems = [
    ...findDevCode(sourceMap).map((path) => `It holds ${path}.`),
    ...findUnwantedFonts(sourceMap).map((font) => `It ships the font ${font}.`),
  ];
  if (file.endsWith('.hbc') && bytes > MAX_BYTECODE_BYTES) problems.push('It is over 8 MB.');
  if (!sourceMap.sources.includes('/App.js')) {
    problems.push('Its source map does not list /App.js, so its paths cannot be judged.');
  }
  return problems;
};
