import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

// The settings of whoever runs the tests must not reach a server that a test starts.
const plainEnv = (settings) => ({
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  ...settings,
});

export const startCommand = (command, args, { cwd, settings }) => {
  const child = spawn(command, args, { cwd, env: plainEnv(settings), stdio: "pipe" });
  const closed = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => {
      output += text;
      child.emit("output");
    });
  }
  const ended = async () => ({ code: (await closed)[0], output });

  return {
    ended,
    stop: () => (child.kill(), ended()),
    // Resolves to the match, once the command has printed it.
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const check = () => pattern.test(output) && resolve(pattern.exec(output));
        child.on("output", check);
        check();
        closed.then(() => reject(new Error(`It ended without ${pattern}:\n${output}`)));
      }),
  };
};

export const READY = /ready at (http:\S+)\//;

// A loopback port that is taken until `release`.
export const holdPort = async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  return { port: String(server.address().port), release: () => once(server.close(), "close") };
};
