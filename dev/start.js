// Serves the phone app and the browser preview together.
const concurrently = require('concurrently');

const PHONE_PORT = process.env.PHONE_PORT ?? 8081;
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? 8082;

const env = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  // Metro's progress bar calls Promise.withResolvers, which Node 20 lacks.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require promise.withresolvers/auto`,
};
// Headless Expo needs no display, but it also prints no QR code and takes no keys.
const headless = { ...env, EXPO_UNSTABLE_HEADLESS: '1' };

console.log(`
Stubbook
  In a browser: open http://localhost:${PREVIEW_PORT}
  On a phone:   scan the QR code below with Expo Go, on the same network,
                or enter exp://<this computer's address>:${PHONE_PORT}
`);

// Only the phone's server is raw, so only it reads the keyboard.
const servers = [
  {
    name: 'phone',
    command: `expo start --port ${PHONE_PORT} ${process.argv.slice(2).join(' ')}`,
    env: process.stdout.isTTY ? env : headless,
    raw: true,
  },
  {
    name: 'preview',
    command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
    env: headless,
  },
];

concurrently(servers, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
