import cron from "node-cron";
import { sweep } from "../services/sweepService.js";
import { logFailure } from "../utils/log.js";

// Hourly, since a laptop is rarely awake at any one time of day.
const SCHEDULE = "17 * * * *";

// Gives a function that ends the schedule and waits for a sweep in progress.
export const scheduleSweep = (context) => {
  let running;
  const run = () => (running = sweep(context).catch((error) => logFailure("The sweep", error)));
  const task = cron.schedule(SCHEDULE, run, { noOverlap: true, suppressMissedWarning: true });
  return async () => {
    await task.destroy();
    await running;
  };
};
