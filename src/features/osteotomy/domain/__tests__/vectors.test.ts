import vectors from "../../../../../dev/vectors/osteotomies.json";
import { planOsteotomy } from "../plan-osteotomy";

test.each(vectors)(
  "vector $#: $input.procedure to $input.targetValue $input.targetMode",
  ({ input, expected }) => {
    const result = planOsteotomy(input);

    expect(result).toMatchObject({ ok: true });
    for (const [key, expectedValue] of Object.entries(expected)) {
      expect(Math.abs(result.values[key] - expectedValue)).toBeLessThan(0.01);
    }
  },
);
