import { requestGpsPin } from "./gps-pin";

const requestPermission = async () => "granted";

afterEach(() => jest.useRealTimers());

test("a position that takes over 15 seconds times out", async () => {
  jest.useFakeTimers();
  const result = requestGpsPin({ requestPermission, getCoordinates: () => new Promise(() => undefined) });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: "timedOut" });
});

test("disabled location services make the position unavailable", async () => {
  const getCoordinates = () => Promise.reject(new Error("Location services are disabled"));

  expect(await requestGpsPin({ requestPermission, getCoordinates })).toEqual({ status: "unavailable" });
});
