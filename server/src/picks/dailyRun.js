export const pickTasks = {};

export async function runDailyPicks(_ctx) {}
