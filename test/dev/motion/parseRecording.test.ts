import { parseRecording } from "../../../dev/motion/parseRecording";

test.each([
  ["LF line endings", "t,x,y,z\n0,0.1,-0.2,1\n20,0,0,0.98\n"],
  ["CRLF line endings", "t,x,y,z\r\n0,0.1,-0.2,1\r\n20,0,0,0.98"],
  ["a byte order mark", "\uFEFFt,x,y,z\n0,0.1,-0.2,1\n20,0,0,0.98"],
  ["blank rows", "\nt,x,y,z\n \n0,0.1,-0.2,1\n,,,\n20,0,0,0.98\n\n"],
  ["spaces and capitals", "T, X, Y, Z\n 0 , 0.1, -0.2, 1\n20, 0, 0, 0.98 "],
  ["signs and exponents", "t,x,y,z\n0,.1,-2e-1,+1\n2E1,0,0,0.98"],
])("parses a file with %s", (_, text) => {
  expect(parseRecording(text)).toEqual([
    { t: 0, x: 0.1, y: -0.2, z: 1 },
    { t: 20, x: 0, y: 0, z: 0.98 },
  ]);
});

test("keeps repeated timestamps and clock jumps", () => {
  const timesMs = [0, 20, 20, 40, 60, 9000, 10, 30];
  const rows = timesMs.map((timeMs) => `${timeMs},0,0,1`);

  const samples = parseRecording(["t,x,y,z", ...rows].join("\n"));

  expect(samples.map(({ t }) => t)).toEqual(timesMs);
});

test("names the line, the value and the fix in an error", () => {
  expect(() => parseRecording("t,x,y,z\n\n0,0,abc,1")).toThrow(
    'Line 3: y must be a finite number, received "abc". Write an unquoted decimal number such as 0.98.',
  );
});

test.each(["", "NaN", "1e999", "0x10", "1g", "1 000"])(
  "rejects the value %j",
  (value) => {
    expect(() => parseRecording(`t,x,y,z\n0,0,0,${value}`)).toThrow(
      `Line 2: z must be a finite number, received "${value}"`,
    );
  },
);

test.each([
  ["no content", "", /^Line 1: expected the header/],
  ["reordered columns", "x,y,z,t\n0,0,1,0", /^Line 1: .*"x,y,z,t"/],
  ["semicolons", "t;x;y;z\n0;0;0;1", /^Line 1: .*commas/],
  ["no samples", "t,x,y,z\n", /^Line 2: expected a sample/],
  ["a missing value", "t,x,y,z\n0,0,1", /^Line 2: .*received 3/],
  ["a decimal comma", "t,x,y,z\n0,0,0,0,98", /^Line 2: .*received 5/],
  ["t in seconds", "t,x,y,z\n0,0,0,1\n0.02,0,0,1", /^Line 3: .*milliseconds/],
  ["t in microseconds", "t,x,y,z\n0,0,0,1\n20000,0,0,1", /^Line 3: .*20000/],
  ["a constant t", "t,x,y,z\n5,0,0,1\n5,0,0,1", /^Line 3: .*received 0/],
  ["reversed rows", "t,x,y,z\n20,0,0,1\n0,0,0,1", /^Line 3: .*oldest row/],
  ["values in m/s²", "t,x,y,z\n0,0,0,9.81", /^Line 2: .*divide/],
])("rejects a file with %s", (_, text, expectedMessage) => {
  expect(() => parseRecording(text)).toThrow(expectedMessage);
});
