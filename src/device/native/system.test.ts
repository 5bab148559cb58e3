import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { nativeSystem } from "./system";

jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test("keep-awake is released with the tag that acquired it", async () => {
  await nativeSystem.setKeepAwake(true);
  await nativeSystem.setKeepAwake(false);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("jobseal");
  expect(deactivateKeepAwake).toHaveBeenCalledWith("jobseal");
});
