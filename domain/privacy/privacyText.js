import { LIMITS } from "../records/fields.js";

const RECENT = LIMITS.recentForFriends;

// The privacy page, as both the app and the server show it.
export const PRIVACY_TEXT = {
  en: {
    title: "Privacy",
    summary: "Your diary is never public. There are no adverts and no tracking.",
    sections: {
      stored: {
        heading: "What is stored",
        paragraphs: [
          "Your bowls, with their photos, times and places, are kept on your device and on the server that you sign in to. Drafts and recent searches stay on your device.",
          "The server also keeps your Google account's ID, name and picture, your friend code and your friendships. It never gets your email address or password.",
        ],
      },
      seen: {
        heading: "Who sees it",
        paragraphs: [
          `Friends see your favourites and your ${RECENT} most recent bowls, with their photos, memos and places. They never see where a bowl eaten at home was.`,
          "A friend request shows each of you the other's name and picture. Other users see nothing.",
          "Whoever runs the server can read what is stored on it.",
        ],
      },
      location: {
        heading: "Your location",
        paragraphs: [
          "It is read only while the app is open, to place a bowl or to show what is near you. To suggest shops, the app sends the server your rough position and the name that you type. Neither is kept.",
        ],
      },
      services: {
        heading: "Other services",
        paragraphs: [
          "Google handles sign-in and profile pictures. Where the app shows Google's map, Google sees which area you look at.",
          "If crash reports are turned on, they go to Sentry. They hold nothing from your diary.",
        ],
      },
      deleting: {
        heading: "Taking it with you, or deleting it",
        paragraphs: [
          "In Settings, Export saves all your bowls and photos as one file.",
          "Deleting a bowl removes it and its photo from the server.",
          "In Settings, Delete account erases your bowls, photos and friendships from the server and from that device. Your other devices and your friends' drop their copies when they next connect. The server keeps only ID numbers that mark the deletion, with no name or content.",
          "Backups of the server keep a copy until whoever runs it deletes them.",
        ],
      },
    },
  },
  ja: {
    title: "プライバシー",
    summary: "記録が一般に公開されることはありません。広告やトラッキングもありません。",
    sections: {
      stored: {
        heading: "保存される情報",
        paragraphs: [
          "ラーメンの記録は、写真・日時・場所とともに、お使いの端末とログイン先のサーバーに保存されます。下書きと検索履歴は端末にだけ保存されます。",
          "サーバーには、Google アカウントのID・名前・プロフィール画像と、友だちコード、友だちとのつながりも保存されます。メールアドレスやパスワードは受け取りません。",
        ],
      },
      seen: {
        heading: "記録を見られる人",
        paragraphs: [
          `友だちには、お気に入りと直近${RECENT}杯が、写真・メモ・場所とともに表示されます。自宅で食べた記録の場所は表示されません。`,
          "友だち申請をすると、お互いの名前とプロフィール画像が表示されます。それ以外のユーザーには何も表示されません。",
          "サーバーの管理者は、サーバーに保存された内容を見ることができます。",
        ],
      },
      location: {
        heading: "位置情報",
        paragraphs: [
          "アプリを開いている間だけ、食べた場所の記録や周辺の表示に使います。お店の候補を出すときは、おおよその位置と入力した店名をサーバーに送りますが、どちらも保存されません。",
        ],
      },
      services: {
        heading: "外部サービス",
        paragraphs: [
          "ログインとプロフィール画像には Google を利用します。Google マップを表示する場合は、見ている範囲が Google に伝わります。",
          "クラッシュレポートが有効な場合は Sentry に送信されます。記録の内容は含まれません。",
        ],
      },
      deleting: {
        heading: "データの書き出しと削除",
        paragraphs: [
          "設定の「書き出し」で、すべての記録と写真を1つのファイルに保存できます。",
          "記録を削除すると、写真とともにサーバーからも消去されます。",
          "設定の「アカウントを削除」で、記録・写真・友だちとのつながりがサーバーとその端末から消去されます。ほかの端末や友だちの端末にあるコピーは、次に接続したときに消えます。サーバーには削除済みであることを示すIDだけが残り、名前や記録の内容は残りません。",
          "サーバーのバックアップには、管理者が削除するまでコピーが残ります。",
        ],
      },
    },
  },
};
