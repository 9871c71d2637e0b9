import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { IconComponent } from "../../../../components/icon";
import { sizes } from "../../../../theme/tokens";

/** `subpaths` are SVG path data on Lucide's 24 × 24 grid. */
function createIcon(...subpaths: string[]): IconComponent {
  return function DrawnIcon({ size = sizes.icon, color, strokeWidth = sizes.iconStroke }): ReactElement {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={subpaths.join("")}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

/** A knee from the front. */
export const LimbIcon = createIcon(
  "M9.3 2C9.3 5.5 6 6 6 9C6 11.8 9.3 11.8 10.6 10.7Q12 9.5 13.4 10.7C14.7 11.8 18 11.8 18 9C18 6 14.7 5.5 14.7 2",
  "M9.5 22C9.5 18.5 6.3 18.2 6.3 15.8Q6.3 14.7 7.5 14.8Q10.5 15.2 12 13.9Q13.5 15.2 16.5 14.8Q17.7 14.7 17.7 15.8C17.7 18.2 14.5 18.5 14.5 22",
);

/** A proximal tibia with an opened wedge. */
export const OsteotomyIcon = createIcon(
  "M8.5 22C9 12 4 11 4 5.3Q4 3.6 5.6 3.7Q10 4.4 12 2.5Q14 4.4 18.4 3.7Q20 3.6 20 5.3Q20 7.2 19.2 8.7L9 8.7L17 13.7Q14.7 17 14.7 22",
);

/** Three vertebrae from the side. */
export const SpineIcon = createIcon(
  "M10.8 2L18.8 2.9Q17.9 4.6 18.4 6.5L10.4 5.6Q11.2 3.9 10.8 2ZM10.5 4L7.5 4L5 5.8",
  "M10.5 10.2L19 10.2Q18.3 12 19 13.8L10.5 13.8Q11.1 12 10.5 10.2ZM10.5 11.8L7.3 12L4.8 14",
  "M10.4 18.4L19.2 17.3Q18.8 19.2 19.7 20.9L10.9 22Q11.2 20.1 10.4 18.4ZM10.5 20L7.7 20.3L5.7 22",
);

/** A fractured long bone. */
export const TraumaIcon = createIcon(
  "M11.5 8.5L14.5 5.5A2.6 2.6 0 1 1 19.2 4.8A2.6 2.6 0 1 1 18.5 9.5L15.5 12.5L14.7 9.6Z",
  "M12.5 15.5L9.5 18.5A2.6 2.6 0 1 1 4.8 19.2A2.6 2.6 0 1 1 5.5 14.5L8.5 11.5L11.7 12.6Z",
  "M7.5 7.5L5.5 5.5M16.5 16.5L18.5 18.5",
);

/** An angle with its arc. */
export const GeneralIcon = createIcon("M15 4L3 20L21.5 20", "M9.6 11.2A11 11 0 0 1 14 20");

/** A pen and its stroke. */
export const AnnotateIcon = createIcon(
  "M7 16L8 11.8L16.6 3.2A2.26 2.26 0 0 1 19.8 6.4L11.2 15Z",
  "M3 20.5C6 18 7.5 22.5 11 20.8S16 19.2 21 20.5",
);
