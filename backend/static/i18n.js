/** gettext for scripts. The server puts the translations of the page's language in the page. */

const translations = JSON.parse(document.querySelector('meta[name="translations"]').content);

function interpolateValues(template, values) {
  return template.replace(/%\((\w+)\)s/g, (_, name) => values[name]);
}

export function gettext(message, values) {
  return interpolateValues(translations[message] ?? message, values);
}

/** Korean, the only translation, has one plural form. `%(num)s` is `count`. */
export function ngettext(singular, plural, count) {
  const template = translations[singular] ?? (count === 1 ? singular : plural);
  return interpolateValues(template, { num: count });
}
