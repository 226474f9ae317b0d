import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/Phone";
import { EXAM_ALARM } from "../support/seedData";

const VISIBLE_ITEM_COUNT = 3;

/** Opens the Editor of a 19:30 alarm, and returns the height of a wheel item. */
async function openEditor(phone: Phone, uses24HourClock: boolean) {
  await phone.launchApp({
    alarms: [{ ...EXAM_ALARM, hour: 19, minute: 30 }],
    preview: { uses24HourClock },
  });
  await phone.tapButton(/ alarm · Exam/);
  const box = await phone.getByRole("slider", "Hour").boundingBox();
  return box!.height / VISIBLE_ITEM_COUNT;
}

/** Expects `text` to be the wheel's value, and to be drawn at its centre. */
async function expectSelection(phone: Phone, name: string, text: string) {
  const wheel = phone.getByRole("slider", name);
  await expect(wheel).toHaveAttribute("aria-valuetext", text);
  const wheelBox = (await wheel.boundingBox())!;
  const itemBox = (await wheel.getByText(text, { exact: true }).boundingBox())!;
  expect(itemBox.y + itemBox.height / 2).toBeCloseTo(
    wheelBox.y + wheelBox.height / 2,
    0,
  );
}

let itemHeight: number;

test.describe("on a 24-hour phone", () => {
  test.beforeEach(async ({ phone }) => {
    itemHeight = await openEditor(phone, true);
  });

  test("the wheels open on the alarm's time", async ({ phone }) => {
    await expectSelection(phone, "Hour", "19");
    await expectSelection(phone, "Minute", "30");
  });

  test("a drag snaps to the nearest item", async ({ phone, touch }) => {
    await touch.dragElement(phone.getByRole("slider", "Hour"), {
      y: 3.3 * itemHeight,
    });

    await expectSelection(phone, "Hour", "16");
  });

  test("a fling continues beyond the dragged distance", async ({
    phone,
    touch,
  }) => {
    const wheel = phone.getByRole("slider", "Minute");

    await touch.flingElement(wheel, { y: -2 * itemHeight });

    const minute = (await wheel.getAttribute("aria-valuetext"))!;
    expect(Number(minute)).toBeGreaterThan(33);
    await expectSelection(phone, "Minute", minute);
  });

  test("a tap selects the adjacent item", async ({ phone, touch }) => {
    await touch.tapElement(phone.getByRole("slider", "Minute"), {
      y: -itemHeight,
    });

    await expectSelection(phone, "Minute", "29");
  });

  test("a typed time is saved", async ({ page, phone }) => {
    await phone.tapElement(phone.getByRole("slider", "Hour"));
    await page.keyboard.type("6");
    await phone.tapElement(phone.getByRole("slider", "Minute"));
    await page.keyboard.type("05");

    await phone.tapButton("Save");

    await expect(phone.getAlarmRow("06:05")).toBeVisible();
  });

  test("a typed hour of 24 blocks Save", async ({ page, phone }) => {
    await phone.tapElement(phone.getByRole("slider", "Hour"));
    await page.keyboard.type("24");

    await phone.tapButton("Save");

    await expect(
      phone.getAlert("Choose an hour between 0 and 23"),
    ).toBeVisible();
  });
});

test.describe("on a 12-hour phone", () => {
  test.beforeEach(async ({ phone }) => {
    itemHeight = await openEditor(phone, false);
  });

  test("the wheels open on the alarm's time", async ({ phone }) => {
    await expectSelection(phone, "Hour", "7");
    await expectSelection(phone, "AM or PM", "PM");
  });

  test("the hour wheel wraps from 1 to 12", async ({ phone, touch }) => {
    await touch.dragElement(phone.getByRole("slider", "Hour"), {
      y: 8 * itemHeight,
    });

    await expectSelection(phone, "Hour", "11");
  });

  test("a fling stops the period wheel at its first item", async ({
    phone,
    touch,
  }) => {
    await touch.flingElement(phone.getByRole("slider", "AM or PM"), {
      y: 2 * itemHeight,
    });

    await expectSelection(phone, "AM or PM", "AM");
  });

  test("a typed 12 with a tapped AM is the hour after midnight", async ({
    page,
    phone,
    touch,
  }) => {
    await phone.tapElement(phone.getByRole("slider", "Hour"));
    await page.keyboard.type("12");
    await touch.tapElement(phone.getByRole("slider", "AM or PM"), {
      y: -itemHeight,
    });

    await phone.tapButton("Save");

    await expect(phone.getAlarmRow("12:30 AM")).toBeVisible();
    await expect(phone.getAlert("Rings in 42 min")).toBeVisible();
  });

  test("a typed hour of 13 shows the 12-hour range", async ({
    page,
    phone,
  }) => {
    await phone.tapElement(phone.getByRole("slider", "Hour"));

    await page.keyboard.type("13");

    await expect(
      phone.getAlert("Choose an hour between 1 and 12"),
    ).toBeVisible();
  });
});
