import account from "./en/account.json";
import bowl from "./en/bowl.json";
import calendar from "./en/calendar.json";
import camera from "./en/camera.json";
import common from "./en/common.json";
import crash from "./en/crash.json";
import editor from "./en/editor.json";
import friends from "./en/friends.json";
import guide from "./en/guide.json";
import home from "./en/home.json";
import install from "./en/install.json";
import map from "./en/map.json";
import photo from "./en/photo.json";
import privacy from "./en/privacy.json";
import search from "./en/search.json";
import settings from "./en/settings.json";
import shop from "./en/shop.json";
import sync from "./en/sync.json";
import transfer from "./en/transfer.json";

export const en = {
  ...common,
  account,
  bowl,
  calendar,
  camera,
  crash,
  editor,
  friends,
  guide,
  home,
  install,
  map,
  photo,
  privacy,
  search,
  settings,
  shop,
  sync,
  transfer,
};
