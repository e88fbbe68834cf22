import type { Generated } from 'kysely';

export interface ActionLogTables {
  operator_actions: {
    id: Generated<number>;
    at: number;
    operatorId: string;
    action: string;
    targetId: string | null;
    detail: string | null;
  };
}
