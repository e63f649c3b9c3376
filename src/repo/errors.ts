export class RecordNotFoundError extends Error {}

/** The file was written by a later release than this one. */
export class NewerSchemaError extends Error {}
