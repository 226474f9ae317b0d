import { userSettingsAtom } from "../../src/atoms/dataAtoms";
import { buildSettings } from "../fakes/builders";
import { startFakePhone } from "../fakes/fakePhone";

test("concurrent changes of two settings both survive a restart", async () => {
  const phone = await startFakePhone();
  await Promise.all([
    phone.commands.updateSettings({ stepSensitivity: 8 }),
    phone.commands.updateSettings({ shakePenalty: 25 }),
  ]);
  await phone.launchApp();
  expect(phone.readAtom(userSettingsAtom)).toEqual(
    buildSettings({ stepSensitivity: 8, shakePenalty: 25 }),
  );
});

test("a failed write returns false and changes nothing", async () => {
  const phone = await startFakePhone();
  phone.store.failsOnWrite = true;
  expect(await phone.commands.updateSettings({ shakePenalty: 25 })).toBe(false);
  expect(phone.readAtom(userSettingsAtom)).toEqual(buildSettings());
});

test.each([
  ["stepSensitivity", 0, "from 1 to 10"],
  ["shakeSensitivity", 11, "from 1 to 10"],
  ["shakePenalty", 51, "from 5 to 50"],
])("%s rejects %i", async (name, value, range) => {
  const phone = await startFakePhone();
  await expect(
    phone.commands.updateSettings({ [name]: value }),
  ).rejects.toThrow(`${name} must be an integer ${range}, received ${value}`);
});
