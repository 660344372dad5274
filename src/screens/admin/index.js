export { default as Admin } from './Admin';
