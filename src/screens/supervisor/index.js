export { default as PostUpdate } from './PostUpdate/PostUpdate';
export { default as ReviewReceipt } from './ReviewReceipt/ReviewReceipt';
export { default as ReviewReceipts } from './ReviewReceipts/ReviewReceipts';
export { default as Roster } from './Roster/Roster';
export { default as Scan } from './Scan/Scan';
export { default as SupervisorHome } from './SupervisorHome/SupervisorHome';
