export { createApp, type HttpSettings } from './app';
export { statusHandlers } from './status';
