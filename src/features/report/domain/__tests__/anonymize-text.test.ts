import { createNearMatchSplitter, createTextAnonymizer, type PatientIdentifiers } from "../anonymize-text";

const PATIENT = { initials: "JD", age: 54 };

function anonymizeProse(text: string, overrides: Partial<PatientIdentifiers> = {}) {
  return createTextAnonymizer({ ...PATIENT, ...overrides }, "prose")(text);
}

function listNearMatches(text: string, overrides: Partial<PatientIdentifiers> = {}) {
  const segments = createNearMatchSplitter({ ...PATIENT, ...overrides })(text);
  return segments.filter((segment) => segment.isMatch).map((segment) => segment.text);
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

describe("initials that are also a clinical abbreviation", () => {
  test.each([
    ["AP", "AP view"],
    ["AP", "Standing AP"],
    ["PT", "PT 25°, SS 30°"],
    ["AO", "AO 41-C3"],
    ["OA", "Medial OA"],
    ["MM", "MM tear, 12 MM wedge"],
  ])("stored as %s, keeps “%s”", (initials, text) => {
    expect(anonymizeProse(text, { initials, age: 41 })).toBe(text);
  });

  test.each([
    ["AP", "AP walks unaided", "[…] walks unaided"],
    ["PT", "PT 41, spine", "[…] […], spine"],
    ["KL", "KL 41F", "[…] […]"],
  ])("stored as %s, replaces them in “%s”", (initials, text, expected) => {
    expect(anonymizeProse(text, { initials, age: 41 })).toBe(expected);
  });
});

test.each([
  ["Mrs D walks", "Mrs […] walks"],
  ["Mrs Jane Doe, seen by Mr Smith", "Mrs […], seen by Mr Smith"],
  ["Mme D., sportive", "Mme […], sportive"],
  ["Frau Dörr läuft", "Frau […] läuft"],
  ["Sra. J. Díaz", "Sra. […]"],
])("replaces a titled name that fits the initials in %s", (text, expected) => {
  expect(anonymizeProse(text)).toBe(expected);
});

test.each([
  ["DOB ", "12/03/1972"],
  ["d.o.b.: ", "12 March 1972"],
  ["born in ", "1972"],
  ["née le ", "1er mars 1972"],
  ["geb. am ", "12.03.1972"],
  ["*", "12.03.1972"],
  ["nacida el ", "12 de marzo de 1972"],
  ["MRN: ", "K4471902"],
  ["NHS no. ", "999 000 1234"],
  ["IPP ", "800123456"],
  ["Fall-Nr. ", "2027-001234"],
  ["NHC ", "123456"],
])("replaces the value in %s%s", (label, value) => {
  expect(anonymizeProse(`${label}${value}, varus`)).toBe(`${label}[…], varus`);
});

describe("a duration that equals a child's age", () => {
  test.each([
    "2 years post-op",
    "pain for 2 years",
    "à 2 ans de recul",
    "seit 2 Jahren",
    "2 años de evolución",
  ])("is kept in “%s”", (text) => {
    expect(anonymizeProse(text, { age: 2 })).toBe(text);
  });

  test.each([
    ["2 years", "2 years"],
    ["M2", "M2"],
    ["2-year-old", "[…]"],
  ])("as the interval %s, becomes %s", (interval, expected) => {
    expect(createTextAnonymizer({ ...PATIENT, age: 2 }, "interval")(interval)).toBe(expected);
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
    ...["54 J", "54j", "54 jähr.", "54. Lebensjahr", "54,5 Jahre", "w54", "m/54", "54, w"],
    ...["54 yoa", "54 y/old", "54yrF", "54y6m", "54½ years", "54—year—old"],
    ...["54 años", "54 años de edad", "54 anos"],
  ])("replaces %s", (form) => {
    expect(anonymizeProse(`Patient: ${form}, varus`)).toBe("Patient: […], varus");
  });

  test.each([
    "aged 54",
    "Age: 54",
    "âge : 54",
    "Alter 54",
    "edad: 54",
    "female, 54",
    "54 male",
    "♀54",
    "she is 54",
    "age at surgery 54",
    "patiente de 54a",
    "mujer de 54",
  ])("replaces the number in %s", (text) => {
    expect(anonymizeProse(text)).toBe(text.replace("54", "[…]"));
  });

  test.each([
    ["JD, 54, varus", "[…], […], varus"],
    ["J.D. (54)", "[…] ([…])"],
    ["JD54F", "[…][…]"],
    ["54 J. D.", "[…]"],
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
    ...["54 F drain", "54 an der Zahl", "54 Y-plate"],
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

  test.each([
    ...["Jane Doe", "DOE, Jane", "DJ", "4471902", "07700 900123", "name@example.org"],
    ...["fifty-four-year-old", "zwölfjährige", "cinquante-quatre ans", "cincuenta y cuatro años"],
  ])("finds %s", (text) => {
    expect(listNearMatches(`Seen: ${text}, varus`)).toEqual([text]);
  });

  test("finds a titled name in a case without initials", () => {
    expect(listNearMatches("Mrs Doe walks", { initials: null })).toEqual(["Doe"]);
  });

  test("finds nothing in clinical text", () => {
    expect(listNearMatches("1 year, M6: ROM 0-130°, 62.5%, 4.5 mm screws, AO 41-C3, 1500 ml")).toEqual([]);
  });

  test("returns segments that join to the input", () => {
    const text = "jd, 54 or 55 years, jd";
    const segments = createNearMatchSplitter(PATIENT)(text);
    expect(segments.map((segment) => segment.text).join("")).toBe(text);
  });
});
