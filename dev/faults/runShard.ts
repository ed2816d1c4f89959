import { checkFaultSchedules } from './checkFaultSchedules';

const scheduleCount = Number(process.argv[2]);
const seed = Number(process.argv[3]);

// A rejection prints the smallest failing schedule and ends the process with exit code 1.
void checkFaultSchedules(scheduleCount, seed).then(counts => {
  const durationSeconds = Math.round(process.uptime());
  console.log(`${scheduleCount} schedules passed in ${durationSeconds} s:`, counts);
});
