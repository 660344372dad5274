export { useIsOnShow } from '../../../state/useIsOnShow';
