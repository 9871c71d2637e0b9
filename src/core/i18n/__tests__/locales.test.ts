import de from "../locales/de";
import en from "../locales/en";
import es from "../locales/es";
import fr from "../locales/fr";

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(messages) {
  return flattenMessages(messages)
    .flatMap(([key, text]) => [...new Set(text.match(/{{\w+/g))].map((name) => `${key} ${name}`))
    .sort();
}

describe.each(Object.entries({ fr, de, es }))("%s", (_language, messages) => {
  test("has the keys of English", () => {
    expect(listKeys(messages)).toEqual(listKeys(en));
  });

  test("has the placeholders of English", () => {
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(en));
  });
});
