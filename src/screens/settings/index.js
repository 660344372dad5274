export { default as GovernoratePicker } from './GovernoratePicker';
export { default as Settings } from './Settings';
