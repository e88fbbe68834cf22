import type { Generated } from 'kysely';

export interface ActionLogTables {
  operator_actions: {
    id: Generated<number>;
    at: number;
    operatorId: string;
    action: string;
    targetId: string | null;
    detail: string | null;
    /** A refund's, whose outcome is looked up when the log is read. */
    adjustmentId: string | null;
  };
}
