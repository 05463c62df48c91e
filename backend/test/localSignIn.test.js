import assert from "node:assert/strict";
import { after, describe, it } from "node:test";
import { createBrowser } from "./support/browser.js";
import { createAttempt, signIn } from "./support/signIn.js";
import { startTestServer } from "./support/testServer.js";

const APP_LINK = "https://ramen.example/app/signed-in";

const underName = (url, hostname) => url.replace("127.0.0.1", hostname);

const openNamePage = async (url, { returnTo, headers } = {}) => {
  const browser = createBrowser(headers);
  const attempt = createAttempt(url, returnTo);
  const page = await browser.visit(attempt.startUrl);
  return { ...attempt, page, browser, submit: (form) => browser.visit(page.url, form) };
};

describe("the local provider", async () => {
  const { url, close } = await startTestServer({ RETURN_URLS: APP_LINK });
  after(close);

  it("gives the same name the same account, and another name another, in one browser", async () => {
    const browser = createBrowser();
    const { user } = await signIn(url, "花子", browser);
    const other = await signIn(url, "Ben", browser);
    assert.notEqual(other.user.id, user.id);
    assert.deepEqual((await signIn(url, " 花子 ", browser)).user, user);
    assert.equal(user.displayName, "花子");
    assert.match(user.friendCode, /^[2-9A-HJKMNP-Z]{8}$/);
  });

  it("makes one account when a first sign-in happens twice at once", async () => {
    const [one, two] = await Promise.all([signIn(url, "twin"), signIn(url, "twin")]);
    assert.deepEqual(one.user, two.user);
  });

  it("returns to the app with its state, under either loopback name", async () => {
    const named = underName(url, "localhost");
    for (const [origin, returnTo] of [
      [url, `${url}/signed-in`],
      [named, `${named}/signed-in`],
      [url, APP_LINK],
    ]) {
      const { page, state, submit } = await openNamePage(origin, { returnTo });
      assert.equal(new URL(page.url).origin, origin);
      const end = await submit({ name: "Aki" });
      assert.deepEqual([end.returnTo, end.outcome.state], [returnTo, state]);
      assert.deepEqual(Object.keys(end.outcome), ["id_token", "state"]);
    }
  });

  it("returns to no address but those on the list", async () => {
    for (const returnTo of [`${url}/other`, `${APP_LINK}/`, "ramenlog://signed-in.example"]) {
      const { page } = await openNamePage(url, { returnTo });
      assert.deepEqual([page.status, JSON.parse(page.body).field], [400, "returnTo"]);
    }
    const forged = await createBrowser().visit(`${url}/auth/google/callback?state=x&code=y`);
    assert.equal(forged.status, 400);
  });

  it("reports Cancel to the app, and explains a page that has expired", async () => {
    const { page, state, browser, submit } = await openNamePage(url);
    const { outcome } = await browser.visit(new URL(/href="(.*)"/.exec(page.body)[1], url));
    assert.deepEqual(outcome, { error: "access_denied", state });
    assert.match((await submit({ name: "Aki" })).body, /has expired/);
  });

  it("asks again for a blank or endless name, keeping the text as text", async () => {
    const { submit } = await openNamePage(url);
    assert.match((await submit({ name: " " })).body, /Enter a name/);
    const { body } = await submit({ name: `"><b>${"x".repeat(100)}` });
    assert.match(body, /value="&#34;&#62;&#60;b&#62;x{100}"/);
    assert.ok((await submit({ name: "Aki" })).outcome.id_token);
  });

  it("speaks the browser's language and loads nothing else", async () => {
    const { page } = await openNamePage(url, { headers: { "Accept-Language": "ja-JP,en;q=0.5" } });
    assert.match(page.body, /<html lang="ja">[^]*名前/);
    assert.doesNotMatch(page.body, /src=|url\(|<link|\/\//);
  });

  it("refuses a foreign Host header, and whatever a proxy passes on", async () => {
    for (const headers of [{ Host: "ramen.example" }, { "X-Forwarded-For": "203.0.113.9" }]) {
      for (const address of [createAttempt(url).startUrl, `${url}/local-sign-in/jwks`]) {
        assert.equal((await createBrowser(headers).visit(address)).status, 403);
      }
    }
  });
});

describe("the local provider, opened to a phone", () => {
  const startForPhone = async (t) => {
    const server = await startTestServer({ HOST: "127.0.0.1", LOCAL_NETWORK_HOST: "laptop.test" });
    t.after(server.close);
    return { ...server, phone: await openNamePage(underName(server.url, "laptop.test")) };
  };

  it("asks for the pairing code there, and not on this machine", async (t) => {
    const { url, pairingCode, phone } = await startForPhone(t);
    assert.match(phone.page.body, /name="pairingCode"/);
    assert.match((await phone.submit({ name: "Aki" })).body, /not the code/);
    assert.ok((await phone.submit({ name: "Aki", pairingCode })).outcome.id_token);
    assert.equal((await signIn(url, "Aki")).user.displayName, "Aki");
    assert.equal((await openNamePage(underName(url, "other.test"))).page.status, 403);
  });

  it("takes no code after ten wrong ones", async (t) => {
    const { pairingCode, phone } = await startForPhone(t);
    for (let guess = 0; guess < 10; guess += 1) {
      await phone.submit({ name: "Aki", pairingCode: guess });
    }
    assert.match((await phone.submit({ name: "Aki", pairingCode })).body, /Too many wrong codes/);
  });
});
