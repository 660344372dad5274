import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';

import { MINUTE } from '../../../domain/time.js';
import i18n from '../../../src/i18n/index.js';

export const launchChromium = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  });

/** The preview on a small phone of its own. Controls are named by their words, from `t`. */
export const openPreview = async (browser, url, language) => {
  const page = await browser.newPage({ viewport: { width: 360, height: 740 }, locale: language });
  // The first visit waits for the bundle to be built.
  await page.goto(url, { timeout: 3 * MINUTE });

  const t = i18n.getFixedT(language);
  const press = (name, role = 'button') => page.getByRole(role, { name }).last().click();
  const choose = (name) => press(name, 'radio');
  const type = (label, text) => page.getByLabel(label, { exact: true }).last().fill(text);
  const select = async (label, name) => {
    await press(label);
    await choose(name);
  };
  const see = async (words) => {
    const shown = page.getByText(words, { exact: true }).filter({ visible: true }).first();
    return shown.innerText();
  };
  const signIn = async ({ phone, password }, answerToOffer = t('auth.notNow')) => {
    await type(t('common.phone'), phone);
    await type(t('common.password'), password);
    await press(t('auth.signIn'));
    await press(answerToOffer);
  };

  // In Arabic the app reloads once, to turn its layout.
  await page
    .locator(`[dir="${i18n.dir(language)}"]`)
    .first()
    .waitFor();
  return { page, t, press, choose, type, select, see, signIn };
};
