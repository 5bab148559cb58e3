import { registerRootComponent } from "expo";
import { createNativeDevice } from "@/device/native/native-device";
import { Root } from "@/root";
import { createFakeBilling } from "../billing.fake";

const device = createNativeDevice(createFakeBilling("owned"));

registerRootComponent(() => <Root device={device} />);
