export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { forms } from './forms';
export { records } from './records';
export { tasks } from './tasks';
