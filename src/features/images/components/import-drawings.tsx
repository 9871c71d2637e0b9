import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { overlayColors, palettes } from "../../../theme/tokens";

const { primary, textSecondary, selection, background, outline } = palettes.dark;
const LINE_STYLE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

// An anteroposterior knee on a film of 120 × 160 units.
const BONE_PATHS = [
  "M46 1C46 25 45 40 39 54C34 63 30 68 32 77C34 85 44 86 51 83C55 81 57 78 60 78C63 78 65 82 70 84C78 86 87 84 87 75C87 66 82 62 77 53C71 40 69 25 69 1",
  "M51 159C50 135 48 120 42 110C36 104 30 99 33 92C39 90 49 91 54 89L57 85.5L60 88L63 85.5L66 90C72 92 81 90 86 92C89 98 85 104 79 110C72 119 70 135 69 159",
  "M35 159C34 140 34 126 30 118C28 114 29 109 32 107C36 105 40 109 40 115C39 124 40 140 41 159",
];
const RULER_PATH = Array.from(
  { length: 21 },
  (_value, index) => `M109 ${20 + 6 * index}h${index % 5 === 0 ? -9 : -4}`,
).join("");

function Radiograph(): ReactElement {
  return (
    <G>
      <Rect width={120} height={160} rx={8} fill={overlayColors.halo} stroke={outline} />
      {BONE_PATHS.map((path) => (
        <Path
          key={path}
          d={path}
          fill={selection}
          stroke={textSecondary}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      ))}
      <Ellipse cx={59} cy={58} rx={12} ry={13.5} fill={textSecondary} fillOpacity={0.22} />
      <Path d={`M109 20v120${RULER_PATH}`} stroke={primary} strokeWidth={1.2} {...LINE_STYLE} />
      <Circle cx={16} cy={87} r={6} fill={primary} />
    </G>
  );
}

/** A stack of radiographs, or one radiograph inside a camera's frame marks. */
export function RadiographDrawing({
  variant,
  height,
}: {
  variant: "stack" | "framed";
  height: number;
}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={height * 1.2} height={height} viewBox="-60 -20 240 200">
        {variant === "stack" ? (
          [-1, 1].map((direction) => (
            <Rect
              key={direction}
              width={108}
              height={144}
              x={6}
              y={10}
              rx={8}
              fill={background}
              stroke={selection}
              transform={`translate(${32 * direction} 0) rotate(${9 * direction} 60 80)`}
            />
          ))
        ) : (
          <Path
            d="M-10 14V2Q-10-10 2-10H14M106-10H118Q130-10 130 2V14M130 146V158Q130 170 118 170H106M14 170H2Q-10 170-10 158V146"
            stroke={primary}
            strokeWidth={3}
            {...LINE_STYLE}
          />
        )}
        <Radiograph />
      </Svg>
    </View>
  );
}

/** Each tip is a muted subject and a highlighted detail, on a square of 48 units. */
const TIP_PATHS = {
  squareOn: {
    subject: "M7 6h5v30H7zM9.5 36v6M4 42h11M38 13h2q2 0 2 2v14q0 2-2 2h-2q-2 0-2-2V15q0-2 2-2z",
    detail: "M12 22h24M12 15h7v7",
  },
  fillFrame: {
    subject:
      "M13 9h22v30H13zM21 9c0 7-3 9-3 12s4 2 6 1c2 1 6 2 6-1s-3-5-3-12M21 39c0-7-3-9-3-12h12c0 3-3 5-3 12",
    detail: "M8 12V4h8M32 4h8v8M40 36v8h-8M16 44H8v-8",
  },
  includeRuler: {
    subject: "M11 5c0 9-5 12-5 16s6 3 9 1c3 2 9 3 9-1s-5-7-5-16M11 43c0-9-5-11-5-15h18c0 4-5 6-5 15",
    detail: "M40 6v36M40 6h-8M40 12h-4M40 18h-4M40 24h-8M40 30h-4M40 36h-4M40 42h-8",
  },
};

export function TipDrawing({ tip }: { tip: keyof typeof TIP_PATHS }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={60} height={60} viewBox="-6 -6 60 60">
        <Rect x={-6} y={-6} width={60} height={60} rx={12} fill={background} />
        <Path d={TIP_PATHS[tip].subject} stroke={textSecondary} strokeWidth={1.5} {...LINE_STYLE} />
        <Path d={TIP_PATHS[tip].detail} stroke={primary} strokeWidth={2} {...LINE_STYLE} />
      </Svg>
    </View>
  );
}
