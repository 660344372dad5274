import { findBundleProblems } from '../../dev/findBundleProblems.js';

const APP = { '/App.js': '', '/src/fonts.js': 'IBMPlexSansArabic_400Regular' };

const problemsWith = ({ path = '/index.js', bytes = 6_000_000 }) => {
  const modules = { ...APP, [path]: '' };
  const sourceMap = { sources: Object.keys(modules), sourcesContent: Object.values(modules) };
  return findBundleProblems({ file: 'index.hbc', bytes, sourceMap });
};

test.each([
  '/node_modules/icons/MaterialCommunityIcons.ttf',
  '/node_modules/plex/IBMPlexSansArabic_400Regular.ttf',
  '/node_modules/library/dev/index.js',
])('passes a bundle that holds %s', (path) => {
  expect(problemsWith({ path })).toEqual([]);
});

test.each(['/dev/logins.js', '/test/fake.js'])('fails a bundle that holds %s', (path) => {
  expect(problemsWith({ path })).toEqual([`It holds ${path}.`]);
});

test.each(['Ionicons', 'IBMPlexSansArabic_100Thin'])('fails a bundle that ships %s', (font) => {
  expect(problemsWith({ path: `/fonts/${font}.ttf` })).toEqual([`It ships the font ${font}.`]);
});

test('fails a bundle of over 8 MB', () => {
  expect(problemsWith({ bytes: 8_000_001 })).toEqual(['It is over 8 MB.']);
});
