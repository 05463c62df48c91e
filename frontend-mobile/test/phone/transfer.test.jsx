import "./support/hermes";

import { Buffer } from "node:buffer";
import { readFileSync } from "node:fs";

import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { strToU8, unzipSync, zipSync } from "fflate";

import { randomBowls, readWholeDiary } from "../../../e2e/support/randomBowls";
import { gone, launch, setUpWholeApp, signIn, tap } from "./support/app";
import { filesUnder, readFile, writeCacheFile } from "./support/fakes/cacheFiles";

const server = setUpWholeApp();

const chooseImport = async (name, bytes) => {
  const uri = writeCacheFile("DocumentPicker", bytes, name.split(".").at(-1));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri }] });
  await tap("tab-settings");
  await tap("settings-import");
};

const confirmImport = async (title) => {
  await tap("import-confirm");
  await screen.findByText(title);
  await tap("import-done");
};

test("an export goes to the share sheet, and gives another account equal bowls and photos", async () => {
  const [aiko, ben] = [await server.account("Aiko"), await server.account("Ben")];
  await aiko.addBowls([{ photo: true }, ...randomBowls(5, 16)]);
  launch();
  await signIn("Aiko");
  await screen.findAllByTestId("bowl-row");
  await tap("tab-settings");
  await tap("settings-export");
  await tap("export-done");
  const [[uri, options], ...laterShares] = shareAsync.mock.calls;
  expect(uri).toMatch(/^file:.*\/ramen-log-[\d-]{10}\.zip$/);
  expect([options, laterShares]).toEqual([{ mimeType: "application/zip" }, []]);
  const zip = readFile(uri);

  await tap("sign-out");
  await tap("confirm");
  await signIn("Ben");
  await chooseImport("export.zip", zip);
  await confirmImport("6 bowls imported");
  await waitFor(async () => expect(await ben.listBowls()).toHaveLength(6));
  await gone("pending-badge");
  expect(await readWholeDiary(ben)).toEqual(await readWholeDiary(aiko));
  expect(filesUnder(new Directory(Paths.cache, "DocumentPicker"))).toEqual([]);
});

test("Shift_JIS and a large workbook are read with no worker and no decoder of the phone's", async () => {
  expect(() => new TextDecoder("shift_jis")).toThrow();
  launch();
  await signIn("Gen");
  // 日付,店名 / 2021/4/2,霞軒
  await chooseImport(
    "日記.csv",
    Buffer.from("93fa95742c935896bc0a323032312f342f322c89e08cac", "hex"),
  );
  await tap("encoding-Shift_JIS");
  await confirmImport("1 bowl imported");
  await screen.findByText("霞軒");

  // Left to itself, the library would hand a part of this size to a worker.
  const workbook = unzipSync(
    new Uint8Array(readFileSync(require.resolve("../fixtures/diaries/years.xlsx"))),
  );
  const large = zipSync({ ...workbook, "xl/large.xml": strToU8("<a/>".repeat(200_000)) });
  await chooseImport("years.xlsx", large);
  await screen.findByText(/2022, row 3: it has no shop name/);
  await tap("import-confirm");
  await screen.findByText("3 bowls imported");
  await tap("import-take-back");
  await tap("confirm");
  await screen.findByText("3 bowls deleted");
  await tap("tab-home");
  await waitFor(() => expect(screen.getAllByTestId("bowl-row").length).toBe(1));
});
