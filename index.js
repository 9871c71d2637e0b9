import { AppRegistry } from "react-native";
import appConfig from "./app.json";
import { App } from "./src/app";
import { createNativeServices } from "./src/platform/native/create-native-services";

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => NativeApp);
