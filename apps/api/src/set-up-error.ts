/** A fault in how the shop was started. The command line prints its message without a stack. */
export class SetUpError extends Error {}
