import { I18nManager, StyleSheet } from 'react-native';

const KEY = 'preview/direction';

export const direction = localStorage.getItem(KEY) ?? 'ltr';

export const setRightToLeft = (isRightToLeft) =>
  localStorage.setItem(KEY, isRightToLeft ? 'rtl' : 'ltr');

// In a browser I18nManager is inert. Make it answer as a phone's does.
I18nManager.isRTL = direction === 'rtl';
I18nManager.getConstants = () => ({ isRTL: I18nManager.isRTL });

// A phone also flips left-aligned Text, and draws no focus ring of its own around an input.
const [leftAligned] = StyleSheet([StyleSheet.create({ text: { textAlign: 'left' } }).text]);
const sheet = new CSSStyleSheet();
sheet.replaceSync(`
  [dir='rtl'] .${leftAligned}:not(input, textarea) { text-align: right; }
  input, textarea { outline: none; }
`);
document.adoptedStyleSheets = [sheet];
