export type SqlValue = string | number | null;

export interface Statement {
  readonly sql: string;
  readonly params?: readonly SqlValue[];
}

/** Synchronous, so that nothing can happen between storing a change and showing it. */
export interface Database {
  read<Row>(sql: string, params?: readonly SqlValue[]): Row[];
  /** One transaction: all of it is durable when this returns, or none of it when it throws. */
  write(statements: readonly Statement[]): void;
}
