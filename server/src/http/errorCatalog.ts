/** Maps each reason code to its HTTP status and default message. */
export type ErrorCatalog<Code extends string = string> = Record<
  Code,
  {status: number; message: string}
>;
