import { AppRegistry } from "react-native";
import appConfig from "./app.json";
import { App } from "./src/app";
import { deleteLibraryCopies } from "./src/platform/native/core/delete-library-copies";
import { createNativeServices } from "./src/platform/native/create-native-services";

const services = createNativeServices();
void deleteLibraryCopies();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => NativeApp);
