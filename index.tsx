import { registerRootComponent } from "expo";
import { nativeBilling } from "@/device/native/billing";
import { createNativeDevice } from "@/device/native/native-device";
import { Root } from "@/root";

const device = createNativeDevice(nativeBilling);

registerRootComponent(() => <Root device={device} />);
