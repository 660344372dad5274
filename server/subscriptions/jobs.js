export const subscriptionJobs = [];
