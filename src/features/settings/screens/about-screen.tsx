import type { ReactElement } from "react";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";

export default function AboutScreen(): ReactElement {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
