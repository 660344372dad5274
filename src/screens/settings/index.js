export { default as ChangePassword } from './ChangePassword';
export { default as FingerprintPhones } from './FingerprintPhones';
export { default as GovernoratePicker } from './GovernoratePicker';
export { default as Privacy } from './Privacy';
export { default as Settings } from './Settings';
