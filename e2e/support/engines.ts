import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import puppeteer from "puppeteer-core";

import { chromiumOptions } from "../../scripts/chromium";
import { eventually } from "./browser";
import { lackingFor, pathOf } from "./engine-programs";

// Three browser engines behind one small interface: goto, click, pick, evaluate and close.

const withPuppeteer = async (options) => {
  const browser = await puppeteer.launch(options);
  const page = await browser.newPage();
  return {
    goto: (url) => page.goto(url),
    click: (selector) => page.click(selector),
    pick: async (paths) => (await page.$("input")).uploadFile(...paths),
    evaluate: (script) => page.evaluate(script),
    close: () => browser.close(),
  };
};

const freePort = async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
};

const withWebKitDriver = async () => {
  const port = await freePort();
  // In a group of its own, so that the display and the browser end with it.
  const driver = spawn("xvfb-run", ["-a", "WebKitWebDriver", `--port=${port}`], {
    detached: true,
    stdio: "ignore",
  });
  const stop = () => process.kill(-driver.pid);
  const send = async (path, body, method = body ? "POST" : "GET") => {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${value.error}. ${value.message}`);
    return value;
  };

  let session;
  try {
    await eventually(() => send("/status"));
    session = `/session/${(await send("/session", { capabilities: {} })).sessionId}`;
  } catch (error) {
    stop();
    throw error;
  }
  const find = async (value) => {
    const [id] = Object.values(await send(`${session}/element`, { using: "css selector", value }));
    return `${session}/element/${id}`;
  };
  return {
    goto: (url) => send(`${session}/url`, { url }),
    click: async (selector) => send(`${await find(selector)}/click`, {}),
    pick: async (paths) => send(`${await find("input")}/value`, { text: paths.join("\n") }),
    evaluate: (script) =>
      send(`${session}/execute/sync`, { script: `return (${script})()`, args: [] }),
    close: () => send(session, undefined, "DELETE").finally(stop),
  };
};

/** Those that this machine has. The test command names the others. */
export const ENGINES = [
  {
    name: "Chromium",
    start: () => {
      const { executablePath, args } = chromiumOptions();
      return withPuppeteer({ executablePath, args: [...args, "--no-sandbox"] });
    },
  },
  {
    name: "Firefox",
    start: () => withPuppeteer({ browser: "firefox", executablePath: pathOf("firefox-esr") }),
  },
  { name: "WebKit", start: withWebKitDriver },
].filter(({ name }) => lackingFor(name).length === 0);
