// Browsers offer only a coarse buzz, and refuse it until the page has been touched.
const stayStill = () => {};

export const haptics = { choice: stayStill, success: stayStill, error: stayStill };
