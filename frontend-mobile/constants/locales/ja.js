import account from "./ja/account.json";
import bowl from "./ja/bowl.json";
import calendar from "./ja/calendar.json";
import camera from "./ja/camera.json";
import common from "./ja/common.json";
import crash from "./ja/crash.json";
import editor from "./ja/editor.json";
import friends from "./ja/friends.json";
import guide from "./ja/guide.json";
import map from "./ja/map.json";
import photo from "./ja/photo.json";
import search from "./ja/search.json";
import settings from "./ja/settings.json";
import sync from "./ja/sync.json";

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
  map,
  photo,
  search,
  settings,
  sync,
};
