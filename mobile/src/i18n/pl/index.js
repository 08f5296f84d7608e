export { default as auth } from './auth.json';
export { default as clock } from './clock.json';
export { default as common } from './common.json';
export { default as settings } from './settings.json';
export { default as uploads } from './uploads.json';
