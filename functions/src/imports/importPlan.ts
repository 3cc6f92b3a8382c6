import type { ImportProblem, ImportTotals } from '@/domain/imports/report';

import type { ServerContext } from '../core/context';

/** The part of the server's context that the operator command also supplies. */
export type ImportContext = Pick<ServerContext, 'firestore'>;

/** What a file would change. Creating a plan only reads. */
export interface ImportPlan {
  totals: ImportTotals[];
  problems: ImportProblem[];
  /** Writes the created and changed records. After an interruption, a new plan of the same file holds the rest. */
  apply: () => Promise<void>;
}
