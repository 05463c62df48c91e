import { createColumnFinder } from "@ramen-log/domain/tables/headings";
import omit from "lodash/omit";
import omitBy from "lodash/omitBy";

import { readDate } from "@/transfer/sheet/dates";

// Model-written. What a column can hold, with the headings that it goes by, best first.
const HEADINGS = {
  date: "date, date eaten, eaten at, eaten on, visit date, date visited, visited, datetime, when, 日付, 食べた日, 訪問日, 来店日, 実食日, 年月日, 日時, 訪問日時, 日にち, 月日",
  shopName:
    "shop, shop name, restaurant, restaurant name, ramen shop, store, store name, venue, 店名, お店, 店, 店舗, 店舗名, お店の名前, ラーメン店, ラーメン屋, 屋号, name, place, where, 名前, 名称",
  dish: "dish, order, ordered, what I ordered, menu, menu item, item, ramen, ramen name, 食べたもの, メニュー, メニュー名, 注文, 注文したもの, 品名, 商品名, 料理, 料理名, ラーメン, ラーメン名",
  stars:
    "stars, rating, my rating, star rating, overall rating, overall, score, star, rate, points, 評価, 総合評価, 星, 星の数, 点数, 評点, 得点, 採点, スコア, 満足度, おすすめ度",
  soup: "soup, soup type, soup base, broth, broth type, genre, style, type, flavour, flavor, category, スープ, ジャンル, 種類, 系統, 味, カテゴリ, カテゴリー",
  memo: "memo, review, thoughts, notes, note, comment, comments, 感想, メモ, レビュー, コメント, ひとこと, 一言, description, remarks, 備考",
  tags: "tags, tag, soup tags, keywords, タグ, 特徴",
  isFavorite: "favourite, favorite, is favorite, fav, お気に入り",
  photo: "photo, image, picture, photos, images, pic, file, file name, 写真, 画像, ファイル名",
  lat: "lat, latitude, 緯度, coordinates, lat lng, gps, 緯度経度, 座標",
  lng: "lng, lon, long, longitude, 経度",
  placeIsApproximate: "place is approximate",
  shopReading: "shop reading, reading, 読み, よみ, 読み方, ふりがな, フリガナ, 店名かな, 店名カナ",
  atHome: "at home, 自宅",
  time: "time, 時刻, 時間",
  eatenOffset: "eaten offset",
  year: "year, 年",
  month: "month, 月",
  day: "day, 日",
};

export const SHEET_FIELDS = Object.keys(HEADINGS);
const findColumns = createColumnFinder(HEADINGS);

const ROWS_TO_SAMPLE = 50;

// A bare number could be a price or a count.
const isPlainlyDate = (cell) => Number.isNaN(Number(cell)) && readDate(cell) !== null;
// A star by itself more often marks the best bowls than the worst.
const isPlainlyRating = (cell) => /^[★☆⭐][\s\ufe0f]*[★☆⭐\d０-９]/.test(cell.trim());

// A date alone is a title, and one beside headings is a note.
const isEntry = (cells) => {
  if (!cells.some(isPlainlyDate) || cells.filter((cell) => cell.trim()).length < 2) return false;
  const columns = findColumns(cells);
  return !("date" in columns || "shopName" in columns);
};

// The `kind` for domain/tables.
export const DIARY_TABLE = { findColumns, isEntry };

const findByContent = ({ headings, rows }, looksRight) =>
  [...headings.keys()].find((column) => {
    const filled = rows
      .slice(0, ROWS_TO_SAMPLE)
      .map(({ cells }) => cells[column] ?? "")
      .filter((cell) => cell.trim());
    return filled.filter(looksRight).length > filled.length / 2;
  });

// `changes` is {field: column, or null for none}. A column serves one field.
const reassign = (columns, changes) => ({
  ...omitBy(columns, (column) => column !== null && Object.values(changes).includes(column)),
  ...changes,
});

const guessColumns = (table) => {
  const named = findColumns(table.headings);
  const isDateInParts =
    !("date" in named) && ["year", "month", "day"].every((part) => part in named);
  const stars = named.stars ?? findByContent(table, isPlainlyRating) ?? null;
  if (isDateInParts) return reassign(named, { stars });
  const date = named.date ?? findByContent(table, isPlainlyDate) ?? null;
  return reassign(omit(named, ["month", "day"]), { date, stars });
};

// Gives {field: column}: the guesses, after each of the user's changes in turn.
export const chooseColumns = (table, changes = []) =>
  omitBy(changes.reduce(reassign, guessColumns(table)), (column) => column === null);
