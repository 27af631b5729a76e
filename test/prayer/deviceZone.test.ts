// Prayer times under a changing device time zone.
import { execFileSync } from 'node:child_process';

// Jest's copy of process.env does not change the zone of Date, so the calculation runs in a child process.
test("Istanbul keeps its date and clock while the running device's zone changes", () => {
  const deviceTimeZones = ['Europe/Istanbul', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'UTC'];
  const scriptPath = require.resolve('./printFajrInZones');
  const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath, ...deviceTimeZones], {
    encoding: 'utf8',
  });
  expect(output.trim().split('\n')).toEqual(deviceTimeZones.map(() => '2027-06-21 03:24'));
});
