const tidyHeading = (heading) =>
  heading
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s_\-:.()]|\p{Cf}/gu, "");

// The headings that each field goes by, best first.
const HEADINGS = {
  name: "name, shop name, store name, shop, name:ja, title, 店名, 店舗名, 店舗名称, 名称, 施設名称, 施設名, 営業施設名称, 営業所名称, 屋号, 名前",
  reading:
    "reading, name kana, kana, yomi, furigana, name:ja-Hira, 読み, よみ, 読み方, フリガナ, ふりがな, カナ, 店名カナ, 名称カナ, 施設名称カナ",
  district: "district, area, neighbourhood, neighborhood, 地区, 地域, エリア",
  prefecture: "prefecture, state, addr:province, 都道府県, 都道府県名",
  city: "city, town, addr:city, 市区町村, 市区町村名, 市町村, 市町村名",
  address: "address, addr:full, 住所, 所在地, 施設所在地, 所在地連結表記",
  lat: "lat, latitude, 緯度, 北緯, y",
  lng: "lng, lon, long, longitude, 経度, 東経, x",
  precision: "precision, accuracy, 精度",
};
const TIDY_HEADINGS = Object.entries(HEADINGS).map(([field, headings]) => [
  field,
  headings.split(", ").map(tidyHeading),
]);

// Gives {field: index} for the fields that are among `headings`.
export const findColumns = (headings) => {
  const tidied = headings.map(tidyHeading);
  const columns = {};
  for (const [field, known] of TIDY_HEADINGS) {
    const heading = known.find((candidate) => tidied.includes(candidate));
    if (heading) columns[field] = tidied.indexOf(heading);
  }
  return columns;
};

export const pickFields = (columns, cells) =>
  Object.fromEntries(Object.entries(columns).map(([field, index]) => [field, cells[index]]));
