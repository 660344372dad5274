import Note from './Note';
import { describeError } from '../i18n/describeError';

const ErrorNote = ({ error }) =>
  error ? <Note tone="bad" icon="alert-circle-outline" text={describeError(error)} /> : null;

export default ErrorNote;
