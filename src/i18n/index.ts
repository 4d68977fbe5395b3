import { createInstance } from 'i18next';
import assistant from './locales/en/assistant.json';
import common from './locales/en/common.json';
import exams from './locales/en/exams.json';
import grades from './locales/en/grades.json';
import reminders from './locales/en/reminders.json';
import scan from './locales/en/scan.json';
import semesters from './locales/en/semesters.json';
import settings from './locales/en/settings.json';
import signIn from './locales/en/signIn.json';
import sync from './locales/en/sync.json';
import timetable from './locales/en/timetable.json';
import today from './locales/en/today.json';
import validation from './locales/en/validation.json';

export const translation = {
  assistant,
  common,
  exams,
  grades,
  reminders,
  scan,
  semesters,
  settings,
  signIn,
  sync,
  timetable,
  today,
  validation
};

export const i18n = createInstance();

// Hermes has no `Intl.PluralRules`. Without it i18next applies the English rule.
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // The text goes into native views, not into HTML.
  interpolation: { escapeValue: false }
});
