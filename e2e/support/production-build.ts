import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { promisify } from "node:util";
import sirv from "sirv";

/** `entry` is the directory of the entry point. */
export async function buildForProduction(entry: "desktop" | "dev", outputDirectory: string) {
  const options = ["--mode", "production", "--env", `entry=${entry}`, "--output-path", outputDirectory];
  await promisify(execFile)(process.execPath, ["node_modules/webpack-cli/bin/cli.js", ...options]);
}

/** Serves `directory` on a loopback port, by default a free one. */
export async function serveDirectory(directory: string, port = 0) {
  const server = createServer(sirv(directory, { single: true })).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
