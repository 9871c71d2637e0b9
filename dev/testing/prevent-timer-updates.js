// A timer that updates a component while no test awaits anything causes an `act` warning.
import { cleanupAsync } from "@testing-library/react-native/pure";
import { Platform } from "react-native";

// React Native's switch for tests, read when `Animated` loads: every animation ends at once.
Platform.constants.isDisableAnimations = true;

// Testing Library's own hook, registered after this one, lets due timers run before it unmounts.
afterEach(cleanupAsync);
