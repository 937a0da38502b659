/** Something the person running the command must put right. It is shown without a stack trace. */
export class SetupError extends Error {}
