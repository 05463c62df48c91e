// Makes the browser fail to draw `word`, with a message that quotes every secret, once as plain
// text and once shaped like a line of a stack.
export const failToDraw = (page, word, secrets = []) =>
  page.evaluateHandle(
    ([word, secrets]) => {
      const frames = secrets.map((secret) => `\n    at ${secret} (${secret}.js:1:2)`);
      const original = Object.getOwnPropertyDescriptor(Node.prototype, "textContent");
      Object.defineProperty(Node.prototype, "textContent", {
        set(value) {
          if (String(value).includes(word)) throw new RangeError(`${secrets}${frames.join("")}`);
          original.set.call(this, value);
        },
      });
      return () => Object.defineProperty(Node.prototype, "textContent", original);
    },
    [word, secrets],
  );
