import Ruler from "lucide-react-native/icons/ruler";
import { memo, type ReactElement } from "react";
import { Button } from "../../../components/button";
import { useAppNavigation } from "../../../navigation/routes";
import { usePlanner } from "../hooks/planner-context";

/** Opens Calibration over the planner, which keeps the plan in progress. */
export const CalibrateButton = memo(function CalibrateButton({ label }: { label: string }): ReactElement {
  const navigation = useAppNavigation();
  const { image } = usePlanner();
  return (
    <Button
      variant="link"
      icon={Ruler}
      label={label}
      onPress={() => navigation.navigate("Calibration", { imageId: image.id })}
    />
  );
});
