// Model-written: districts by which people remember a bowl, mostly at their stations. GeoNames lacks
// them, or puts them so far off that a neighbour's name would win. Each is listed under its city.
import { TOWNS_IN_JAPAN } from "./japan.js";

const BY_CITY = {
  千代田区: ["Marunouchi 丸の内 35.681 139.766", "Kanda 神田 35.692 139.771"],
  中央区: ["Nihonbashi 日本橋 35.683 139.774"],
  新宿区: ["Shinjuku 新宿区 35.691 139.7", "Takadanobaba 高田馬場 35.713 139.704"],
  台東区: ["Ueno 上野 35.713 139.777"],
  大田区: ["Kamata 蒲田 35.562 139.716"],
  渋谷区: ["Shibuya 渋谷区 35.659 139.701", "Harajuku 原宿 35.67 139.704"],
  杉並区: ["Koenji 高円寺 35.705 139.65"],
  豊島区: ["Ikebukuro 池袋 35.73 139.711"],
  世田谷区: ["Shimokitazawa 下北沢 35.661 139.667"],
  京都市: ["Gion 祇園 35.004 135.775", "Ichijoji 一乗寺 35.044 135.787"],
  大阪市: [
    "Namba 難波 34.666 135.501",
    "Shinsaibashi 心斎橋 34.674 135.501",
    "Tennoji 天王寺 34.647 135.514",
    "Shin-Osaka 新大阪 34.733 135.5",
  ],
  福岡市: ["Hakata 博多 33.59 130.42", "Nakasu 中洲 33.593 130.406", "Tenjin 天神 33.59 130.399"],
};

// Enough for the map to name a district before the neighbourhoods around it.
const POPULATION = 50_000;

export const DISTRICTS = Object.entries(BY_CITY).flatMap(([cityName, lines]) =>
  lines.map((line) => {
    const [english, japanese, lat, lng] = line.split(" ");
    return {
      ...TOWNS_IN_JAPAN.find(({ city }) => city[1] === cityName),
      lat: Number(lat),
      lng: Number(lng),
      population: POPULATION,
      town: [english, japanese],
    };
  }),
);
