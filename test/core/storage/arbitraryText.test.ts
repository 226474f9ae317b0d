import fc from "fast-check";

import {
  loadStatusAtom,
  nextAlarmAtom,
  storedDataAtom,
} from "../../../src/atoms/dataAtoms";
import { buildAlarm, buildSession, buildSettings } from "../../fakes/builders";
import { startFakePhone } from "../../fakes/fakePhone";

const PARAMETERS = {
  seed: 1,
  numRuns: Number(process.env.STORAGE_RUNS ?? 100),
};

const NOW = "2027-01-11T06:05:00.000Z";

// Start-up changes none of these.
const VALID_DATA = {
  alarms: [
    buildAlarm({ id: "valid-1", enabled: false }),
    buildAlarm({ id: "valid-2", enabled: false }),
  ],
  sessions: [
    buildSession({ alarmId: "valid-3", state: "dismissed", endedAt: NOW }),
    buildSession({ alarmId: "valid-4" }),
  ],
  settings: buildSettings({ shakePenalty: 25 }),
};

const TEMPLATES = {
  alarms: [
    buildAlarm({ onceDate: "2027-01-11", dueAfter: NOW }),
    buildAlarm({ repeatDays: [1] }),
  ],
  sessions: [
    buildSession(),
    buildSession({ state: "snoozed", nextRingAt: NOW }),
  ],
  settings: [buildSettings()],
};

const fieldValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.integer(),
  fc.constantFrom(
    undefined,
    "snoozed",
    "missed",
    "2027-02-30",
    "9999-12-31T23:59:59.999Z",
    "0000-01-01T00:00:00Z",
  ),
  fc
    .tuple(
      fc.date({
        min: new Date("0000-01-01"),
        max: new Date("9999-12-31"),
        noInvalidDate: true,
      }),
      fc.constantFrom(10, 16, 24),
    )
    .map(([date, length]) => date.toISOString().slice(0, length)),
);

/** A valid record in which up to three fields are replaced or removed. */
function createMutatedRecord(key) {
  const fieldName = fc.constantFrom(...Object.keys(TEMPLATES[key][0]));
  return fc
    .tuple(
      fc.constantFrom(...TEMPLATES[key]),
      fc.dictionary(fieldName, fieldValue, { maxKeys: 3 }),
    )
    .map(([template, fields]) => ({ ...template, ...fields }));
}

function createText(key) {
  const validText = JSON.stringify(VALID_DATA[key]);
  return fc.oneof(
    fc.string({ unit: "binary" }),
    fc.json(),
    fc.nat(validText.length - 1).map((length) => validText.slice(0, length)),
    createMutatedRecord(key).map((record) =>
      JSON.stringify(key === "settings" ? record : [record]),
    ),
  );
}

function assertAfterStartUp(key, valueArbitrary, assertPhone) {
  return fc.assert(
    fc.asyncProperty(valueArbitrary, async (value) => {
      await assertPhone(
        await startFakePhone({ now: NOW, ...VALID_DATA, [key]: value }),
      );
    }),
    PARAMETERS,
  );
}

describe.each(["alarms", "sessions", "settings"])(
  "arbitrary text or JSON under %s",
  (key) => {
    test("never crashes start-up", () =>
      assertAfterStartUp(key, createText(key), (phone) => {
        expect(phone.readAtom(loadStatusAtom)).toBe("ready");
        expect(phone.loggedErrors).toEqual([]);
        expect(() => phone.readAtom(nextAlarmAtom)).not.toThrow();
      }));

    test("never loses a record under another key", () =>
      assertAfterStartUp(key, createText(key), (phone) => {
        expect(phone.readAtom(storedDataAtom)).toEqual({
          ...VALID_DATA,
          sessions: expect.arrayContaining(VALID_DATA.sessions),
          [key]: expect.anything(),
        });
      }));

    test("is repaired by one start-up", () =>
      assertAfterStartUp(key, createText(key), async (phone) => {
        phone.store.writtenKeys = [];
        await phone.launchApp();
        expect(phone.store.writtenKeys).toEqual([]);
      }));
  },
);

test.each(["alarms", "sessions"])(
  "arbitrary records among valid %s never lose a valid one",
  (key) => {
    const record = fc.oneof(fc.jsonValue(), createMutatedRecord(key));
    const [first, second] = VALID_DATA[key];
    const records = fc.tuple(
      record,
      fc.constant(first),
      record,
      fc.constant(second),
      record,
    );
    return assertAfterStartUp(key, records, (phone) => {
      expect(phone.store.getValue(key)).toEqual(
        expect.arrayContaining(VALID_DATA[key]),
      );
    });
  },
);
