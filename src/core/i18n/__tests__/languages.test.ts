import { resolveLocale } from "../languages";

test("defaults to the first supported language of the device", () => {
  expect(resolveLocale("system", ["it-CH", "de-CH", "en-US"])).toEqual({ language: "de", tag: "de-CH" });
});

test("defaults to English when the device has no supported language", () => {
  expect(resolveLocale("system", ["ja-JP"])).toEqual({ language: "en", tag: "en-GB" });
});

test("prefers the chosen language to the device's", () => {
  expect(resolveLocale("fr", ["en-US"])).toEqual({ language: "fr", tag: "fr-FR" });
});
