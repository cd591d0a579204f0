import { spawn } from 'node:child_process';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8090';
const expoCli = require.resolve('expo/bin/cli');

// The phone's server owns the terminal, because its QR code and key commands need it.
const servers = [
  spawn(process.execPath, [expoCli, 'start', '--port', PREVIEW_PORT], {
    cwd: 'dev',
    stdio: ['ignore', 'ignore', 'inherit'],
  }),
  spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], { stdio: 'inherit' }),
];

function stopServers(): void {
  for (const server of servers) server.kill();
}

for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);

console.log(`Browser preview with stand-ins: http://localhost:${PREVIEW_PORT}\n`);
