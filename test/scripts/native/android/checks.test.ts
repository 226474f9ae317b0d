import { checkAutolinking } from "../../../../scripts/native/android/checkAutolinking";
import { checkManifest } from "../../../../scripts/native/android/checkManifest";
import { checkNotificationActions } from "../../../../scripts/native/android/checkNotification";
import {
  checkResources,
  checkToneMapping,
  checkXmlSyntax,
} from "../../../../scripts/native/android/checkResources";
import { checkSpec } from "../../../../scripts/native/android/checkSpec";
import { readSourceFiles } from "../../../../scripts/native/android/sourceFiles";

const MANIFEST = "AndroidManifest.xml";
const MODULE = "java/app/sunstep/alarm/bridge/AlarmClockModule.kt";
const NOTIFICATION = "java/app/sunstep/alarm/ringing/RingNotification.kt";
const TONE_PLAYER = "java/app/sunstep/alarm/ringing/TonePlayer.kt";
const JAVA_SPEC = `package app.sunstep.alarm.spec;
public abstract class NativeAlarmClockAndroidSpec {
  public abstract void limitVolume(double volume);
}`;

const files = readSourceFiles("android/app/src/main");

function replaceText(file, oldText, newText) {
  return { ...files, [file]: files[file].replace(oldText, newText) };
}

test.each([
  ["fun limitVolume", "fun setVolume", "not override limitVolume(Double)"],
  ["volume: Double", "volume: Float", "not override limitVolume(Double)"],
  ["app.sunstep.alarm.spec", "com.facebook.specs", "does not import"],
  ["AndroidSpec(context)", "Base(context)", "no Kotlin class extends"],
])("checkSpec reports %s changed to %s", (oldText, newText, message) => {
  const problems = checkSpec(JAVA_SPEC, replaceText(MODULE, oldText, newText));
  expect(problems).toEqual([expect.stringContaining(message)]);
});

test.each([
  [".ringing.RingService", ".RingService", "has no Kotlin class"],
  ['exported="false"', 'exported="true"', "another app"],
  ['directBootAware="true"', 'directBootAware="false"', "first unlock"],
  ["VIBRATE", "INTERNET", "debug manifest"],
])("checkManifest reports %s changed to %s", (oldText, newText, message) => {
  const changedFiles = replaceText(MANIFEST, oldText, newText);
  const problems = checkManifest(changedFiles, "app.sunstep.alarm");
  expect(problems).toEqual([expect.stringContaining(message)]);
});

test("checkManifest accepts the app's manifest", () => {
  expect(checkManifest(files, "app.sunstep.alarm")).toEqual([]);
});

test.each(["LOCKED_BOOT_COMPLETED", "MY_PACKAGE_REPLACED", "TIMEZONE_CHANGED"])(
  "checkManifest reports a receiver without %s",
  (action) => {
    const changedFiles = replaceText(MANIFEST, action, "UNKNOWN");
    expect(checkManifest(changedFiles, "app.sunstep.alarm")).toEqual([
      `no receiver handles android.intent.action.${action}`,
    ]);
  },
);

test("checkNotificationActions accepts the app's notification", () => {
  expect(checkNotificationActions(files)).toEqual([]);
});

test.each(["addAction", "setDeleteIntent"])(
  "checkNotificationActions reports a call of %s",
  (method) => {
    const changedFiles = replaceText(NOTIFICATION, "setOngoing", method);
    expect(checkNotificationActions(changedFiles)).toEqual([
      expect.stringContaining(method),
    ]);
  },
);

test.each(["app_name", "ring_text"])(
  "checkResources reports the missing string %s",
  (name) => {
    const changedFiles = replaceText("res/values/strings.xml", name, "renamed");
    expect(checkResources(changedFiles, [])).toContainEqual(
      expect.stringContaining(`missing resource string/${name}`),
    );
  },
);

test("checkResources reports a missing tone file", () => {
  const source = "listOf(R.raw.arcade, R.raw.music_box)";
  expect(checkResources({ "Tones.kt": source }, ["music_box.wav"])).toEqual([
    "Tones.kt refers to the missing resource raw/arcade",
  ]);
});

test("checkToneMapping reports a tone that maps to another file", () => {
  const changedFiles = replaceText(TONE_PLAYER, "raw.arcade", "raw.music_box");
  expect(checkToneMapping(changedFiles)).toEqual([
    'TONE_RESOURCES has no entry "arcade" to R.raw.arcade',
  ]);
});

test("checkXmlSyntax reports an unclosed element", () => {
  const problems = checkXmlSyntax(replaceText(MANIFEST, "</receiver>", ""));
  expect(problems).toEqual([expect.stringContaining(MANIFEST)]);
});

test("checkAutolinking reports a required package that is not linked", () => {
  expect(checkAutolinking({})).toContain(
    "react-native-sensors is not autolinked",
  );
});

test("checkAutolinking reports a package that requests INTERNET", () => {
  const android = { sourceDir: "node_modules/react-native-notify-kit/android" };
  expect(
    checkAutolinking({ library: { platforms: { android } } }),
  ).toContainEqual(
    expect.stringContaining("library has android.permission.INTERNET"),
  );
});
