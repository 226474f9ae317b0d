import { createSerialQueue } from "../../src/core/serialQueue";
import { flushPromises } from "../fakes/flushPromises";

test("a task starts only after the previous one has ended", async () => {
  const enqueue = createSerialQueue();
  const events = [];
  void enqueue(() => flushPromises().then(() => events.push("first")));
  await enqueue(() => events.push("second"));
  expect(events).toEqual(["first", "second"]);
});

test("a rejection reaches only the caller of its task", async () => {
  const enqueue = createSerialQueue();
  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error("task failed"))),
    enqueue(() => 1),
  ]);
  expect(results).toMatchObject([{ status: "rejected" }, { value: 1 }]);
});
