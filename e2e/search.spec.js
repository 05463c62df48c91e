import { audit } from "./support/audit.js";
import { expect, expectAccessible, screenshot, test } from "./support/fixtures.js";
import { bowlRow, logBowl, onScreen, openTab, searchFor, startBowl } from "./support/screens.js";

const DAY_MS = 86_400_000;
const daysBefore = (days) =>
  new Date(Date.parse("2026-03-01T03:00Z") - days * DAY_MS).toISOString();

// Once there are bowls on the server, the app opens with the first of them on screen.
const openWith = async ({ page, account, openApp }, contents) => {
  const aiko = await account();
  await aiko.addBowls(contents.map((content, age) => ({ eatenAt: daysBefore(age), ...content })));
  await openApp();
  await expect(bowlRow(page, contents[0].shopName)).toBeVisible();
  return aiko;
};

const tablesLoaded = (page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType("resource")
      .flatMap(({ name }) => /\/(readings|towns)-\w+\.js/.exec(name)?.[1] ?? []),
  );

const DIARY = [
  {
    shopName: "月影",
    soupType: "shoyu",
    stars: 5,
    memo: "煮干しの香り",
    soupTags: ["こってり"],
    photo: true,
  },
  {
    shopName: "ﾗｰﾒﾝ ＳＯＲＡ",
    soupType: "miso",
    stars: 3,
    memo: "🍜ﾊﾞﾘｶﾀでgood",
    isFavorite: true,
  },
  {
    shopName: "らぁ麺 星",
    soupType: "shio",
    stars: 4,
    memo: `${"あ".repeat(900)}柚子`,
    eatenAt: daysBefore(400),
  },
];

test("acceptance 6: 煮干 finds the bowl whose memo says 煮干し", async ({ page, openApp }) => {
  await openApp();
  await logBowl(page, { shopName: "月影", memo: "煮干しが強い" });
  await logBowl(page, { shopName: "星空", memo: "鶏が強い" });
  await page.reload();
  await expect(onScreen(page, "bowl-row")).toHaveCount(2);

  await searchFor(page, "煮干");
  await expect(onScreen(page, "bowl-row")).toHaveText([/月影/]);
  await expect(onScreen(page, "match")).toHaveText(["煮干"]);
});

test("marks the stored characters that matched", async ({ page, account, openApp }) => {
  await openWith({ page, account, openApp }, DIARY);
  for (const [query, matches] of [
    ["sora", ["ＳＯＲＡ"]],
    ["good", ["good"]],
    ["バリ", ["ﾊﾞﾘ"]],
    ["niboshi", ["煮干し"]],
    ["しょうゆ rich", ["Shoyu", "こってり"]],
    ["yuzu", ["柚子"]],
  ]) {
    await searchFor(page, query);
    await expect(onScreen(page, "match")).toHaveText(matches);
  }
  await expect(onScreen(page, "excerpt")).toHaveText("…ああああああああ柚子");

  await searchFor(page, "ramen");
  await expect(onScreen(page, "result-count")).toHaveText("2 bowls");
  await expectAccessible(page);
  await screenshot(page, "search");
});

test("finds a bowl by how its shop sounds, where and when, and shows why", async ({
  page,
  account,
  openApp,
}) => {
  const sapporo = { lat: 43.055, lng: 141.353, soupType: "miso" };
  await page.setViewportSize({ width: 360, height: 640 });
  await openWith({ page, account, openApp }, [
    { shopName: "麺屋武蔵", dish: "濃厚つけ麺", soupType: "tonkotsu", lat: 35.73, lng: 139.711 },
    { shopName: "すみれ", ...sapporo, eatenAt: "2025-08-02T03:00:00.000Z" },
    { shopName: "彩未", ...sapporo, eatenAt: "2024-12-14T03:00:00.000Z", memo: "生姜\n雪の日" },
  ]);

  await page.reload();
  await expect(bowlRow(page, "麺屋武蔵")).toHaveText(/Ikebukuro, Tokyo.*濃厚つけ麺/);
  expect(await tablesLoaded(page)).toEqual([]);

  for (const [query, shop, matches] of [
    ["musashi", /麺屋武蔵/, ["武蔵"]],
    ["札幌 冬 味噌", /彩未/, ["Dec 14, 2024", "Sapporo", "Miso"]],
    ["japan 2025", /すみれ/, ["Aug 2, 2025", "Japan"]],
    ["tonkostu", /麺屋武蔵/, ["Tonkotsu"]],
  ]) {
    await searchFor(page, query);
    await expect(onScreen(page, "match")).toHaveText(matches);
    await expect(onScreen(page, "bowl-row")).toHaveText([shop]);
  }
  await expect(onScreen(page, "search-note")).toHaveText(/results for “tonkotsu”/);
  expect(await tablesLoaded(page)).toEqual(["readings"]);
  await audit(page, "corrected-search");
});

test("says why nothing is shown", async ({ page, account, openApp }) => {
  await openWith({ page, account, openApp }, DIARY);
  await searchFor(page, "うどん");
  await expect(page.getByText("No matches")).toBeVisible();
  await expectAccessible(page);
  await searchFor(page, "あ".repeat(201));
  await expect(page.getByText("200 characters or fewer")).toBeVisible();
  await searchFor(page, "あ ".repeat(21));
  await expect(page.getByText("20 words or fewer")).toBeVisible();
  await onScreen(page, "search-clear").click();
  await expect(onScreen(page, "search")).toHaveValue("");
  await expect(onScreen(page, "bowl-row")).toHaveCount(3);
});

test("chips narrow the list, and own up to hiding every hit", async ({
  page,
  account,
  openApp,
}) => {
  await openWith({ page, account, openApp }, DIARY);
  const choose = async (filter, value) => {
    await onScreen(page, `filter-by-${filter}`).click();
    await onScreen(page, `choose-${value}`).click();
  };
  await choose("leastStars", 4);
  await expect(onScreen(page, "bowl-row")).toHaveCount(2);
  await choose("year", 2025);
  await expect(onScreen(page, "bowl-row")).toHaveText([/星/]);
  await choose("year", "any");
  await choose("soupType", "shoyu");
  await expect(onScreen(page, "bowl-row")).toHaveText([/月影/]);

  await searchFor(page, "ramen");
  await expect(page.getByText("Your filters are hiding 2 bowls.")).toBeVisible();
  await onScreen(page, "clear-filters").click();
  await expect(onScreen(page, "bowl-row")).toHaveCount(2);
  await onScreen(page, "filter-by-favourites").click();
  await expect(onScreen(page, "bowl-row")).toHaveText([/ＳＯＲＡ/]);
});

test("a tag on a bowl starts a search, and searches are offered again", async ({
  page,
  account,
  openApp,
}) => {
  await openWith({ page, account, openApp }, DIARY);
  for (const query of ["niboshi", "月"]) {
    await searchFor(page, query);
    await bowlRow(page, "月影").click();
    await page.getByRole("button", { name: /こってり/ }).click();
    await expect(onScreen(page, "search")).toHaveValue("こってり");
    await expect(onScreen(page, "match")).toHaveText(["こってり"]);
  }

  await page.reload();
  await onScreen(page, "search").click();
  await expect(onScreen(page, "recent-search")).toHaveText([/月/, /niboshi/]);
  await onScreen(page, "recent-search").last().click();
  await expect(onScreen(page, "match")).toHaveText(["煮干し"]);
  await onScreen(page, "search-leave").click();
  await expect(onScreen(page, "search")).toHaveValue("");
  await expect(onScreen(page, "bowl-row")).toHaveCount(3);
});

test("a search hides no new draft", async ({ page, account, openApp }) => {
  await openWith({ page, account, openApp }, DIARY);
  await searchFor(page, "月影");
  await expect(onScreen(page, "match")).toHaveText(["月影"]);

  await startBowl(page);
  await onScreen(page, "back").click();
  await expect(onScreen(page, "draft-row")).toBeVisible();
  await expect(onScreen(page, "search")).toHaveValue("");
});

test("pages in more results, and keeps query and place while a bowl is open", async ({
  page,
  account,
  openApp,
}) => {
  const contents = Array.from({ length: 130 }, (_, n) => ({ shopName: `店${n}号`, memo: "味噌" }));
  await openWith({ page, account, openApp }, contents);
  await searchFor(page, "miso");
  await expect(onScreen(page, "result-count")).toHaveText("130 bowls");

  const last = bowlRow(page, "店129号");
  await expect(async () => {
    await onScreen(page, "bowl-list").hover();
    await page.mouse.wheel(0, 6000);
    await expect(last).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await last.click();
  await onScreen(page, "back").click();
  await expect(last).toBeInViewport();
  await expect(onScreen(page, "search")).toHaveValue("miso");
  await openTab(page, "settings");
  await openTab(page, "home");
  await expect(last).toBeInViewport();

  await searchFor(page, "号");
  await expect(bowlRow(page, "店0号")).toBeInViewport();
});

test("a list longer than the screen shows each bowl once, in order, as bowls come and go", async ({
  page,
  account,
  openApp,
}) => {
  const names = Array.from({ length: 10 }, (_, n) => `店${n}号`);
  await openWith(
    { page, account, openApp },
    names.map((shopName) => ({ shopName })),
  );
  // Rows far off screen are not drawn, so the list is read at both its ends.
  const namesFromTop = () =>
    onScreen(page, "bowl-list").evaluate(async (list) => {
      const nameAt = new Map();
      for (const end of [0, list.scrollHeight]) {
        list.scrollTop = end;
        await new Promise((resolve) => setTimeout(resolve, 300));
        for (const row of list.querySelectorAll('[data-testid="bowl-row"]')) {
          const top = Math.round(row.getBoundingClientRect().top + list.scrollTop);
          const [name] = /店.号/.exec(row.textContent);
          nameAt.set(`${top} ${name}`, { top, name });
        }
      }
      return [...nameAt.values()].sort((a, b) => a.top - b.top).map(({ name }) => name);
    });
  await expect.poll(namesFromTop).toEqual(names);

  await logBowl(page, { shopName: "店新号" });
  await expect.poll(namesFromTop).toEqual(["店新号", ...names]);

  await bowlRow(page, "店3号").click();
  await onScreen(page, "delete-bowl").click();
  await onScreen(page, "confirm").click();
  await expect.poll(namesFromTop).toEqual(["店新号", ...names.toSpliced(3, 1)]);
});

test("results follow an IME without disturbing it", async ({ page, account, openApp }) => {
  await openWith({ page, account, openApp }, DIARY);
  const ime = await page.context().newCDPSession(page);
  await onScreen(page, "search").click();
  for (const text of ["にぼ", "にぼｓ", "にぼし"]) {
    const end = text.length;
    await ime.send("Input.imeSetComposition", { text, selectionStart: end, selectionEnd: end });
    await expect(onScreen(page, "match")).toHaveText(["煮干し"]);
  }
  await ime.send("Input.insertText", { text: "煮干し" });
  await expect(onScreen(page, "search")).toHaveValue("煮干し");
});

test("a long diary scrolls to its first bowl at full speed", async ({ page, account, openApp }) => {
  const bowls = Array.from({ length: 2500 }, (_, age) => ({ shopName: `Shop ${age}` }));
  await openWith({ page, account, openApp }, bowls);
  await onScreen(page, "bowl-list").evaluate(async (list, lastShop) => {
    while (list.isConnected && !list.textContent.includes(lastShop)) {
      list.scrollTop += list.clientHeight;
      await new Promise(requestAnimationFrame);
    }
  }, bowls.at(-1).shopName);
  await expect(bowlRow(page, bowls.at(-1).shopName)).toBeVisible();
});
