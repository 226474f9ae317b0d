import { createRepository } from "../../../src/core/storage/repository";
import { buildAlarm, buildSession, buildSettings } from "../../fakes/builders";
import { createFakeServices } from "../../fakes/fakeServices";

async function loadRepository(storedValues) {
  const { store, clock } = createFakeServices(storedValues);
  const repository = createRepository(store, clock);
  return { store, repository, ...(await repository.load()) };
}

test("empty storage is not damaged", async () => {
  expect((await loadRepository({})).damagedKeys).toEqual([]);
});

test("of two records with one id, the first is kept", async () => {
  const { data } = await loadRepository({
    alarms: [buildAlarm(), buildAlarm({ hour: 8 })],
  });
  expect(data.alarms).toEqual([buildAlarm()]);
});

test("an invalid setting takes its default and the valid ones are kept", async () => {
  const { data } = await loadRepository({
    settings: buildSettings({ stepSensitivity: 99, shakePenalty: 25 }),
  });
  expect(data.settings).toEqual(buildSettings({ shakePenalty: 25 }));
});

test("unreadable text is copied to a backup key before it is overwritten", async () => {
  const { store, repository, data } = await loadRepository({ alarms: "[{" });
  await repository.save(data);
  expect(store.writtenKeys).toEqual([
    expect.stringMatching(/^alarms\.backup\./),
    "alarms",
  ]);
  expect(store.texts.get(store.writtenKeys[0])).toBe("[{");
});

test("unreadable text is not overwritten if its backup fails", async () => {
  const now = "2027-01-11T06:00:00Z";
  const { store, repository, data } = await loadRepository({
    alarms: "[{",
    now,
  });
  store.failsOnWrite = `alarms.backup.${Date.parse(now)}`;
  await expect(repository.save(data)).rejects.toThrow("write failed");
  expect(store.texts.get("alarms")).toBe("[{");
});

test("alarms are not written if the write of sessions fails", async () => {
  const { store, repository, data } = await loadRepository({});
  store.failsOnWrite = "sessions";
  await expect(
    repository.save({
      ...data,
      alarms: [buildAlarm()],
      sessions: [buildSession()],
    }),
  ).rejects.toThrow("write failed");
  expect(store.writtenKeys).toEqual([]);
});
