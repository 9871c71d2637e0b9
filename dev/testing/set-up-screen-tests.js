import "./prevent-timer-updates";
import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import { setUpTests } from "react-native-reanimated";
import { useModalStore } from "../../src/components/modals/modal-store";

setUpTests();
beforeEach(() => useModalStore.setState(useModalStore.getInitialState()));
// A screen's modules are transformed when a test first opens it.
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// React Native's own mock of Modal omits the `onDismiss` event that iOS sends.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { default: MockModal } = jest.requireActual("@react-native/jest-preset/jest/mocks/Modal");
  class DismissingModal extends MockModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: DismissingModal };
});
