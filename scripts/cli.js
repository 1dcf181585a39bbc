#!/usr/bin/env node
// The `proof-service` command of an installed package. Unlike `npm run`, it stays in the folder where it was typed,
// so the data is kept there and not inside node_modules.
const COMMANDS = {
  start: './start.js',
  build: './buildWeb.js',
  serve: '../server/src/main.js',
  demo: './demo.js',
  backup: './backup.js',
  restore: './restore.js',
};

const [name] = process.argv.splice(2, 1);
if (Object.hasOwn(COMMANDS, name)) {
  await import(COMMANDS[name]);
} else {
  console.error(`Usage: proof-service ${Object.keys(COMMANDS).join(' | ')}`);
  process.exitCode = 1;
}
