// Prints the streak after activity at each [timeZone, instant] of the JSON in the first argument.
// It runs as a process of its own because a Jest test cannot change the time zone.
import { getLocalDate } from '../../src/engine/localDate.js';
import { INITIAL_STREAK, recordActiveDay } from '../../src/engine/streak.js';

let streak = INITIAL_STREAK;
for (const [timeZone, instant] of JSON.parse(process.argv[2])) {
  process.env.TZ = timeZone;
  streak = recordActiveDay(streak, getLocalDate(Date.parse(instant)));
}
console.log(JSON.stringify(streak));
