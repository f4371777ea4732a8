import { createInstance, type i18n } from "i18next";

import { common } from "./en/common";
import { csv } from "./en/csv";
import { entry } from "./en/entry";
import { errors } from "./en/errors";
import { history } from "./en/history";
import { home } from "./en/home";
import { settings } from "./en/settings";
import { stats } from "./en/stats";
import { subjects } from "./en/subjects";
import { widget } from "./en/widget";

const translation = {
  common,
  csv,
  entry,
  errors,
  history,
  home,
  settings,
  stats,
  subjects,
  widget,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export type Translate = i18n["t"];

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    lng: "en",
    resources: { en: { translation } },
    initAsync: false,
    // React Native renders plain text, so HTML escaping would corrupt user input.
    interpolation: { escapeValue: false },
  });
  return instance;
}
