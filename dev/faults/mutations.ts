import fc from "fast-check";

type JsonPath = string[];

// prettier-ignore
const BOUNDARY_VALUES = [
  undefined, null, true, 0, -1, 0.5, 1e-320, 1e-9, 4097, 1e15, 1e308, -1e308,
  "", " ", "\0", "constructor", "../case.json", "0000-01-01", "9999-12-31", "x".repeat(20_001), [], {},
];

/** `RUN_COUNT_FACTOR=50 npx jest dev/faults` searches further than CI has time for. */
export function scaleRunCount(runCount: number): number {
  return runCount * Number(process.env.RUN_COUNT_FACTOR ?? 1);
}

/** Generates copies of `bytes` with up to four bytes replaced, some of them also truncated. */
export function createByteMutations(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const offsetArbitrary = fc.noBias(fc.nat(bytes.length - 1));
  const editsArbitrary = fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), { minLength: 1, maxLength: 4 });
  const lengthArbitrary = fc.oneof({ arbitrary: fc.constant(bytes.length), weight: 5 }, offsetArbitrary);
  return fc.tuple(editsArbitrary, lengthArbitrary).map(([edits, length]) => {
    const mutatedBytes = Uint8Array.from(bytes);
    for (const [offset, value] of edits) mutatedBytes[offset] = value;
    return mutatedBytes.slice(0, length);
  });
}

function listMembers(parent: unknown, parentPath: JsonPath = []): { path: JsonPath; value: unknown }[] {
  if (typeof parent !== "object" || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listMembers(value, path)];
  });
}

/** Generates edits that give one member of `json` a boundary value, or another member's value of its type. */
export function createJsonEdits(json: object): fc.Arbitrary<{ path: JsonPath; value: unknown }> {
  const members = listMembers(json);
  return fc.noBias(
    fc.constantFrom(...members).chain((member) => {
      const similarMembers = members.filter(({ value }) => typeof value === typeof member.value);
      const sameKeyMembers = members.filter(({ path }) => path.at(-1) === member.path.at(-1));
      const valueLists = [
        BOUNDARY_VALUES,
        ...[similarMembers, sameKeyMembers].map((list) => list.map(({ value }) => value)),
      ];
      return fc
        .oneof(...valueLists.map((values) => fc.constantFrom(...values)))
        .map((value) => ({ path: member.path, value }));
    }),
  );
}

/** Returns a copy of `json` with `value` at `path`. `undefined` removes the member. */
export function replaceMember(json: unknown, [key, ...remainingPath]: JsonPath, value: unknown): unknown {
  if (key === undefined) return value;
  const entries = Object.entries(json as object)
    .map(([name, member]) => [name, name === key ? replaceMember(member, remainingPath, value) : member])
    .filter(([, member]) => member !== undefined);
  return Array.isArray(json) ? entries.map(([, member]) => member) : Object.fromEntries(entries);
}
