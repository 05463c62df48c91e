import account from "./ja/account.json";
import bowl from "./ja/bowl.json";
import calendar from "./ja/calendar.json";
import camera from "./ja/camera.json";
import common from "./ja/common.json";
import crash from "./ja/crash.json";
import editor from "./ja/editor.json";
import friends from "./ja/friends.json";
import guide from "./ja/guide.json";
import home from "./ja/home.json";
import install from "./ja/install.json";
import map from "./ja/map.json";
import photo from "./ja/photo.json";
import privacy from "./ja/privacy.json";
import search from "./ja/search.json";
import settings from "./ja/settings.json";
import shop from "./ja/shop.json";
import sync from "./ja/sync.json";
import transfer from "./ja/transfer.json";

export const ja = {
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
