export { formatPhone } from '#contract';
