import { createI18n, pickLanguage } from '@tyari/common/i18n.js';

const STORAGE_KEY = 'tyari.language';

/** The one chosen in this browser, or else the browser's own. It holds until the page is reloaded. */
export const language = pickLanguage([...chosenLanguages(), ...navigator.languages]);

function chosenLanguages() {
  try {
    return [localStorage.getItem(STORAGE_KEY)].filter(Boolean);
  } catch {
    // A browser that blocks storage must still open a shared trip.
    return [];
  }
}

export function chooseLanguage(chosen) {
  localStorage.setItem(STORAGE_KEY, chosen);
  window.location.reload();
}

/** A `t` for the locale files of an `import.meta.glob`. `nl/drivers.js` holds `drivers.*`. */
export function translatorOf(files) {
  const words = { en: {}, nl: {} };
  for (const [path, file] of Object.entries(files)) {
    const [, fileLanguage, section] = path.match(/(\w+)\/(\w+)\.js$/);
    words[fileLanguage][section] = file.default;
  }
  return createI18n(words).getFixedT(language);
}
