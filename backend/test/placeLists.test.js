import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { readStarterList } from "../src/repositories/placeRepository.js";
import { readPlaceList } from "../src/services/placeLists/placeList.js";

const withoutIds = (text) => readPlaceList(text).places.map(({ id, ...place }) => place);
const causesOf = (text) =>
  readPlaceList(text).skipped.map(({ where, cause }) => `${where}: ${cause}`);

const point = (coordinates, properties) => ({
  type: "Feature",
  geometry: { type: "Point", coordinates },
  properties,
});

describe("a CSV list", () => {
  const PLAIN = "name,city,lat,lng\n月影ラーメン,渋谷区,35.658,139.7\nCafé Joe,Hilo,19.7,-155.09\n";
  const SAVED_OTHERWISE = {
    "semicolons and decimal commas":
      "name;city;lat;lng\n月影ラーメン;渋谷区;35,658;139,7\nCafé Joe;Hilo;19,7;-155,09",
    tabs: PLAIN.replaceAll(",", "\t"),
    "Windows line ends": PLAIN.replaceAll("\n", "\r\n"),
    "old Mac line ends": PLAIN.replaceAll("\n", "\r"),
    "a title and empty rows": `Shops; "2026\n,,,\n${PLAIN.replaceAll("\n", "\n\n,,,\n")}`,
    "other headings": PLAIN.replace("name,city,lat,lng", " Shop Name ,CITY,Latitude,Lon"),
    "Japanese headings": PLAIN.replace("name,city,lat,lng", "店名,市区町村,緯度,経度"),
    "units in the headings": PLAIN.replace("lat,lng", "緯度（度）,Longitude [deg]"),
    "a code fence and a trailing minus": `\`\`\`\n${PLAIN.replace("-155.09", "155.09-")}\`\`\``,
    "quotes and padding": PLAIN.replace(/[^,\n]+/g, ' "$&"'),
    "full-width digits": PLAIN.replace("35.658", "３５．６５８").replace("-155", "−155"),
    "decomposed accents": PLAIN.normalize("NFD"),
  };

  it("gives each row's place", () => {
    const usual = { reading: "", approximate: false };
    assert.deepEqual(withoutIds(PLAIN), [
      { ...usual, name: "月影ラーメン", district: "渋谷区", lat: 35.658, lng: 139.7 },
      { ...usual, name: "Café Joe", district: "Hilo", lat: 19.7, lng: -155.09 },
    ]);
  });

  for (const [way, text] of Object.entries(SAVED_OTHERWISE)) {
    it(`gives the same places with ${way}`, () =>
      assert.deepEqual(readPlaceList(text), readPlaceList(PLAIN)));
  }

  it("keeps any name as it was written", () => {
    const names = fc.stringMatching(/^[a-zあ-ん"<][a-zあ-んＡ-Ｚ"',;|<>& ]{0,90}[a-z"]$/);
    fc.assert(
      fc.property(names, fc.constantFrom(",", ";", "\t", "|"), (name, separator) => {
        const row = [`"${name.replaceAll('"', '""')}"`, 35, 139].join(separator);
        const [place] = withoutIds(`${["name", "lat", "lng"].join(separator)}\n${row}`);
        assert.equal(place.name, name);
      }),
      { seed: 6 },
    );
  });

  it("marks a position that is only its neighbourhood's as approximate", () => {
    const text = "name,lat,lng,precision\na,1,1,source\nb,1,1,block\nc,1,1,Neighbourhood";
    assert.deepEqual(
      withoutIds(text).map(({ approximate }) => approximate),
      [false, false, true],
    );
  });

  it("names the line and the cause of each row that it skips", () => {
    const lines = [
      "A title",
      "name,lat,lng",
      '"two\r\nlines",35,139',
      "",
      ",35,139",
      "a,,139",
      "swapped,139.7,35.6",
      "b,35,0x10",
      "c,0,0",
      "Joe, Jr,35,139",
      "\ufffd\ufffd,35,139",
      `${"長".repeat(301)},35,139`,
    ];
    assert.deepEqual(causesOf(lines.join("\r\n")), [
      "line 6: it has no name",
      "line 7: it has no latitude",
      'line 8: its latitude "139.7" is not a number from -90 to 90',
      'line 9: its longitude "0x10" is not a number from -180 to 180',
      "line 10: its position is 0, 0",
      "line 11: it has 4 cells and the header has 3",
      "line 12: it holds damaged characters (is --encoding right?)",
      "line 13: its name is over 300 characters",
    ]);
  });

  it("is refused whole when it cannot be read", () => {
    assert.throws(() => readPlaceList(" \n"), /is empty/);
    assert.throws(() => readPlaceList("a,b\nc,d"), /columns name, lat and lng/);
    assert.throws(() => readPlaceList("Shops\n店名;緯度;住所"), /line 2 has no column for lng /);
    assert.throws(() => readPlaceList('name,lat,lng\na,1,1\n"b,2,2\nc,3,3'), /line 3 has a quote/);
  });

  it("is refused when an unclosed quote runs on to a quoted cell", () => {
    const text = 'name,lat,lng\na,1,1\n"b,2,2\nc,3,3\nd,4,4\ne,5,5\n"f, g",6,6\nh,7,7';
    assert.throws(() => readPlaceList(text), /line 3 has a quote/);
  });

  it("reads Japan's national permit list, without the shops that have closed", () => {
    const text = [
      '都道府県名,市区町村名,"営業施設名称、屋号又は商号","営業施設名称、屋号又は商号（フリガナ）",業態,営業施設所在地,緯度,経度,法人名,廃業年月日',
      "三重県,津市,麺屋 月,メンヤ ツキ,,三重県津市大門1,34.72,136.51,月商事,",
      "三重県,津市,星食堂,ホシショクドウ,ラーメン店,三重県名張市栄町2,34.62,136.1,,",
      "三重県,津市,ラーメン雪,ラーメンユキ,,三重県津市大門3,34.73,136.52,,2025/03/31",
      "三重県,津市,喫茶 花,キッサ ハナ,喫茶店,三重県津市大門4,,,,",
    ].join("\n");
    assert.deepEqual(
      withoutIds(text).map(({ name, reading, district }) => [name, reading, district]),
      [
        ["麺屋 月", "メンヤ ツキ", "三重県 津市"],
        ["星食堂", "ホシショクドウ", "三重県名張市栄町2"],
      ],
    );
    assert.deepEqual(causesOf(text), ["line 5: it has no latitude"]);
    const { places, skipped, closed, notRamen } = readPlaceList(text, { ramenOnly: true });
    assert.deepEqual([places.length, skipped, closed, notRamen], [2, [], 1, 1]);
  });

  it("can keep only the ramen shops", () => {
    const ramen = [
      "ﾗｰﾒﾝ月",
      "ラ－メン星",
      "らぁ麺 雪",
      "中華蕎麦 花",
      "麺処 凪",
      "一蘭 津店",
      "ＲＡＭＥＮ 7",
    ];
    const others = ["そば処 月", "麺処 讃岐うどん", "Sacramento Grill", "すし 星", "吉野家"];
    const text = ["name,lat,lng", ...[...others, ...ramen].map((name) => `${name},35,139`)];
    const { places } = readPlaceList(text.join("\n"), { ramenOnly: true });
    assert.deepEqual(
      places.map(({ name }) => name),
      ramen,
    );
  });
});

describe("a GeoJSON list", () => {
  it("gives its points, its credit and what it skips", () => {
    const text = JSON.stringify({
      copyright: "The makers",
      features: [
        point([139.7, 35.6, 12], { 店名: "月影", "addr:city": "渋谷区", tags: {} }),
        { geometry: { type: "LineString", coordinates: [] }, properties: { name: "a road" } },
        point([139.7, 35.6], null),
        point([null, 35.6], { name: "星" }),
        null,
      ],
    });
    assert.deepEqual(withoutIds(text), [
      { name: "月影", reading: "", district: "渋谷区", lat: 35.6, lng: 139.7, approximate: false },
    ]);
    assert.equal(readPlaceList(text).credit, "The makers");
    assert.deepEqual(causesOf(text), [
      "feature 2: it is not a point",
      "feature 3: it has no name",
      "feature 4: it has no longitude",
      "feature 5: it is not a point",
    ]);
  });

  it("reads Google Takeout's saved places", () => {
    const location = { name: "麺屋 月", address: "東京都新宿区1-2", country_code: "JP" };
    const features = [point([139.7, 35.6], { date: "2024-01-02T03:04:05Z", location })];
    const [{ name, district, lat, lng }] = withoutIds(JSON.stringify({ features }));
    assert.deepEqual([name, district, lat, lng], ["麺屋 月", "東京都新宿区1-2", 35.6, 139.7]);
  });

  it("puts a building at its centre", () => {
    const outline = JSON.parse("[[139,35],[139.25,35],[139.5,35],[139.5,36],[139,36],[139,35]]");
    const features = [
      { type: "Polygon", coordinates: [outline] },
      { type: "MultiPolygon", coordinates: [[outline]] },
      { type: "Polygon", coordinates: [] },
    ].map((geometry) => ({ geometry, properties: { name: "月影" } }));
    const text = JSON.stringify({ features });
    assert.deepEqual(
      withoutIds(text).map(({ lat, lng }) => `${lat} ${lng}`),
      ["35.5 139.25", "35.5 139.25"],
    );
    assert.deepEqual(causesOf(text), ["feature 3: it is not a point"]);
  });

  it("gives a shop the id that it has in a CSV list", () =>
    assert.deepEqual(
      readPlaceList(JSON.stringify(point([139.7, 35.6], { name: "月影" }))).places,
      readPlaceList("name,lat,lng\n月影,35.600,139.700").places,
    ));

  it("is refused when it is broken, or other JSON", () => {
    assert.throws(() => readPlaceList('{"features": ['), /not valid JSON/);
    assert.throws(() => readPlaceList('{"shops": []}'), /not GeoJSON/);
  });
});

it("the starter list holds about 100 shops in Japan, each with a reading and a district", async () => {
  const { places, skipped } = readPlaceList(await readStarterList());
  assert.deepEqual(skipped, []);
  assert.ok(places.length >= 100);
  for (const { name, reading, district, lat, lng } of places) {
    assert.match(reading, /^[ぁ-んー ]+$/, name);
    assert.ok(district && lat > 24 && lat < 46 && lng > 122 && lng < 146, name);
  }
});
