import { createNearMatchSplitter, createTextAnonymizer, type PatientIdentifiers } from "../anonymize-text";

const PATIENT = { initials: "JD", age: 54 };

function anonymizeProse(text: string, overrides: Partial<PatientIdentifiers> = {}) {
  return createTextAnonymizer({ ...PATIENT, ...overrides }, "prose")(text);
}

function listNearMatches(text: string, overrides: Partial<PatientIdentifiers> = {}) {
  const segments = createNearMatchSplitter({ ...PATIENT, ...overrides })(text);
  return segments.filter((segment) => segment.isNearMatch).map((segment) => segment.text);
}

describe("initials", () => {
  test.each(["JD", "J.D.", "J. D.", "J.D", "J D", "J-D", "J.-D."])("replaces %s", (form) => {
    expect(anonymizeProse(`Saw ${form} today`)).toBe("Saw […] today");
  });

  test.each([
    ["JD's knee", "[…]'s knee"],
    ["JD’s knee", "[…]’s knee"],
    ["JDs Knie", "[…]s Knie"],
    ["Discussed with JD.", "Discussed with […]."],
    ["JD_preop2", "[…]_preop2"],
    ["患者JD的膝", "患者[…]的膝"],
  ])("replaces them inside %s", (text, expected) => {
    expect(anonymizeProse(text)).toBe(expected);
  });

  test.each([
    ["jd", "JD"],
    ["J.D.", "JD"],
    ["JvdB", "JvdB"],
    ["J-PD", "J.-P. D."],
    ["ÉÖ", "E\u0301.O\u0308."],
    ["ИП", "И. П."],
    ["李明", "李明"],
    ["(J*D", "JD"],
  ])("stored as %s, replaces %s", (initials, text) => {
    expect(anonymizeProse(text, { initials })).toBe("[…]");
  });

  test.each([
    ["NO", "No pain and no infection"],
    ["HT", "Opening HTO"],
    ["L", "Fusion of L4 and L5"],
    ["..", "Wait... then plan"],
  ])("stored as %s, keeps “%s”", (initials, text) => {
    expect(anonymizeProse(text, { initials })).toBe(text);
  });
});

describe("age", () => {
  test.each([
    ...["54-year-old", "54 year old", "54 Years Old", "54 years of age", "54 yrs", "54y", "54yo", "54yoF"],
    ...["54 y/o", "54 y.o.", "54F", "54f", "54 M", "54/F", "F54", "M/54", "54‑year‑old"],
    ...[
      "54 ans",
      "54\u00a0ans",
      "54H",
      "54-jährige",
      "54-Jähriger",
      "54jaehrig",
      "54 Jahre alt",
      "54 J.",
      "54W",
    ],
    ...["54 años", "54 años de edad", "54 anos"],
  ])("replaces %s", (form) => {
    expect(anonymizeProse(`Patient: ${form}, varus`)).toBe("Patient: […], varus");
  });

  test.each(["aged 54", "Age: 54", "âge : 54", "Alter 54", "edad: 54", "female, 54", "54 male", "♀54"])(
    "replaces the number in %s",
    (text) => {
      expect(anonymizeProse(text)).toBe(text.replace("54", "[…]"));
    },
  );

  test.each([
    ["JD, 54, varus", "[…], […], varus"],
    ["J.D. (54)", "[…] ([…])"],
    ["JD54F", "[…][…]"],
  ])("replaces it beside the initials in %s", (text, expected) => {
    expect(anonymizeProse(text)).toBe(expected);
  });

  test.each([
    ...[
      "54°",
      "54 mm",
      "54mm",
      "54 MM",
      "54%",
      "54.5 mm",
      "1.54",
      "154F",
      "1954",
      "cup size 54",
      "54 and 56",
    ],
    ...["walks 54 m", "M54.5", "female, 54 kg", "54 Fr", "54 yards", "54 anterior"],
  ])("keeps %s", (text) => {
    expect(anonymizeProse(text)).toBe(text);
  });

  test("keeps an angle that follows the initials", () => {
    expect(anonymizeProse("JD 54° Cobb")).toBe("[…] 54° Cobb");
  });

  test("replaces an age of 0", () => {
    expect(anonymizeProse("0 years old", { age: 0 })).toBe("[…]");
  });
});

describe("label", () => {
  test.each([
    ["jd right knee", "[…] right knee"],
    ["j.d. 54m", "[…] […]"],
    ["Right knee 54", "Right knee […]"],
    ["Scoliosis 54°", "Scoliosis 54°"],
  ])("turns %s into %s", (label, expected) => {
    expect(createTextAnonymizer(PATIENT, "label")(label)).toBe(expected);
  });
});

describe("near matches", () => {
  test("finds the initials in another letter case", () => {
    expect(listNearMatches("No pain, no infection, normal gait", { initials: "NO" })).toEqual(["No", "no"]);
  });

  test("finds the age as a bare number, but not as a measurement", () => {
    expect(listNearMatches("Turned 54 in May; flexion 54°, cut 54 mm")).toEqual(["54"]);
  });

  test("finds an age that differs from the stored one", () => {
    expect(listNearMatches("Now a 56-year-old", { age: null })).toEqual(["56-year-old"]);
  });

  test("returns segments that join to the input", () => {
    const text = "jd, 54 or 55 years, jd";
    const segments = createNearMatchSplitter(PATIENT)(text);
    expect(segments.map((segment) => segment.text).join("")).toBe(text);
  });
});
