/** An expected failure of an import, export or backup. `message` is user text naming the cause. */
export class TransferError extends Error {}
