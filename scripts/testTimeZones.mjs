import { execFileSync } from 'node:child_process';

const TIME_ZONES = ['Europe/Amsterdam', 'Europe/Istanbul', 'UTC', 'America/New_York'];

// A process reads TZ once, so each zone needs a Jest run of its own.
for (const timeZone of TIME_ZONES) {
  console.log(`Date tests with the device in ${timeZone}`);
  execFileSync('npx', ['jest', 'Dates.test.js', '--selectProjects', 'unit', '--runInBand'], {
    env: { ...process.env, TZ: timeZone },
    stdio: 'inherit',
  });
}
