export const PAGE_TEXT = {
  en: {
    title: "Sign in",
    intro:
      "This server is not connected to Google, so a name is all you need. The same name always opens the same diary.",
    name: "Your name",
    pairingCode: "Pairing code",
    pairingHint: "It is shown in the terminal where the server runs.",
    submit: "Continue",
    cancel: "Cancel",
    nameRequired: "Enter a name.",
    nameInvalid: "Use a shorter name, in ordinary characters.",
    wrongCode: "That is not the code in the terminal.",
    tooManyTries: "Too many wrong codes. Wait ten minutes, or restart the server.",
    expiredTitle: "This sign-in has expired",
    expiredHint: "Close this page and sign in again from the app.",
  },
  ja: {
    title: "ログイン",
    intro:
      "このサーバーはGoogleと連携していないため、名前だけでログインできます。同じ名前なら、いつでも同じ記録が開きます。",
    name: "名前",
    pairingCode: "ペアリングコード",
    pairingHint: "サーバーを起動したターミナルに表示されています。",
    submit: "続ける",
    cancel: "キャンセル",
    nameRequired: "名前を入力してください。",
    nameInvalid: "通常の文字で、もう少し短い名前にしてください。",
    wrongCode: "ターミナルに表示されたコードと違います。",
    tooManyTries: "間違いが続いたため、10分待つか、サーバーを再起動してください。",
    expiredTitle: "ログインの有効期限が切れました",
    expiredHint: "このページを閉じて、アプリからもう一度ログインしてください。",
  },
};
