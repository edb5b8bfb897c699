import { HeldWrites } from "./held-writes";

const [DATABASE, JOURNAL, PAGE] = [1, 2, 8192];

function recording() {
  const made: [file: number, offset: number, bytes: number[]][] = [];
  const writes = new HeldWrites((file, data, offset) => void made.push([file, offset, [...data]]));
  return { made, writes };
}

test("writes that follow one another are made as one, and all in their order", () => {
  const { made, writes } = recording();
  writes.write(DATABASE, Uint8Array.of(1, 2), 0);
  writes.write(DATABASE, Uint8Array.of(3), 2);
  writes.write(DATABASE, Uint8Array.of(4), 9);
  writes.write(JOURNAL, Uint8Array.of(5), 10);
  writes.release();
  writes.release();
  expect(made).toEqual([
    [DATABASE, 0, [1, 2, 3]],
    [DATABASE, 9, [4]],
    [JOURNAL, 10, [5]],
  ]);
});

test("a long run of pages loses none", () => {
  const { made, writes } = recording();
  for (let page = 0; page < 200; page++) writes.write(DATABASE, new Uint8Array(PAGE).fill(page), page * PAGE);
  writes.release();
  const pages = made.flatMap(([, offset, bytes]) =>
    Array.from({ length: bytes.length / PAGE }, (_, index) => offset / PAGE + index - bytes[index * PAGE]),
  );
  expect(pages).toEqual(Array(200).fill(0));
});

test("a full disk is reported by the write that completes a journal's record", () => {
  const writes = new HeldWrites(() => {
    throw new Error("Full");
  });
  for (const start of [0, PAGE + 8]) {
    writes.write(JOURNAL, new Uint8Array(4), start);
    writes.write(JOURNAL, new Uint8Array(PAGE), start + 4);
    expect(() => writes.write(JOURNAL, new Uint8Array(4), start + 4 + PAGE)).toThrow("Full");
  }
});
