import { z } from 'zod';

import { COMPLAINT_TYPES } from '@/domain/complaints/complaint';
import { idSchema } from '@/domain/schemas';
import { monthSchema } from '@/domain/stats/dashboard';

const BACKLOG_METRICS = ['open', 'overdue', 'attention'] as const;
const MONTHLY_METRICS = ['received', 'resolved', 'reopened', 'rejected', 'rated'] as const;

const optionalIdSchema = idSchema.nullable().default(null);

/** The route parameters that identify the complaints behind one number on a dashboard. */
export const complaintSelectionSchema = z.object({
  metric: z.enum([...BACKLOG_METRICS, ...MONTHLY_METRICS]),
  month: monthSchema,
  type: z.enum(COMPLAINT_TYPES).optional(),
  districtId: optionalIdSchema,
  blockId: optionalIdSchema,
  gpId: optionalIdSchema,
});
export type ComplaintSelection = z.infer<typeof complaintSelectionSchema>;
export type Metric = ComplaintSelection['metric'];

/** Returns whether `metric` counts only the complaints created in the selected month. */
export function isMonthlyMetric(metric: Metric): boolean {
  return MONTHLY_METRICS.some((monthlyMetric) => monthlyMetric === metric);
}
