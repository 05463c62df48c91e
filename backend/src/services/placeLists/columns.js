import { createColumnFinder } from "@ramen-log/domain/tables/headings";

// The headings that each field goes by, best first.
export const findColumns = createColumnFinder({
  name: "name, shop name, store name, business name, shop, name:ja, title, 店名, 店舗名, 店舗名称, 営業施設名称、屋号又は商号, 名称, 施設名称, 施設名, 営業施設名称, 営業所名称, 営業所名, 営業所の名称, 屋号, 施設屋号, 名前",
  reading:
    "reading, name kana, kana, yomi, furigana, name:ja-Hira, 読み, よみ, 読み方, フリガナ, ふりがな, カナ, 店名カナ, 店名フリガナ, 名称カナ, 施設名称カナ, 営業施設名称、屋号又は商号（フリガナ）",
  district: "district, area, neighbourhood, neighborhood, 地区, 地域, エリア",
  prefecture: "prefecture, state, addr:province, 都道府県, 都道府県名",
  city: "city, town, addr:city, 市区町村, 市区町村名, 市町村, 市町村名",
  address:
    "address, addr:full, 住所, 所在地, 施設所在地, 営業施設所在地, 営業所所在地, 所在地連結表記",
  lat: "lat, latitude, 緯度, 北緯, y",
  lng: "lng, lon, long, longitude, 経度, 東経, x",
  precision: "precision, accuracy, 精度",
  cuisine: "cuisine, genre, category, 業態, 業態名, ジャンル",
  closedOn: "closed on, closing date, 廃業年月日, 廃業日, 閉店日",
});
