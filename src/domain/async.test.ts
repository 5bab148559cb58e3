import { awaitWithTimeout, createTaskQueue, TimeoutError, yieldToEventLoop } from "./async";

test("queued tasks run in call order", async () => {
  const enqueue = createTaskQueue();
  const order = [];

  await Promise.all([
    enqueue(() => yieldToEventLoop().then(() => order.push("first"))),
    enqueue(async () => order.push("second")),
  ]);

  expect(order).toEqual(["first", "second"]);
});

test("a rejected task does not stop the next one", async () => {
  const enqueue = createTaskQueue();
  enqueue(() => Promise.reject(new Error("failure"))).catch(() => undefined);

  expect(await enqueue(async () => "result")).toBe("result");
});

test("a promise that does not settle in time rejects with TimeoutError", async () => {
  await expect(awaitWithTimeout(new Promise(() => undefined), 1)).rejects.toBeInstanceOf(TimeoutError);
});
