import { z } from 'zod';

import { allowMissingColumn, codeCellSchema, hindiNameCellSchema, nameCellSchema } from './cells';
import { dateCellSchema } from './dateCell';

export const holidayRowSchema = z.object({
  date: dateCellSchema,
  name: nameCellSchema,
  name_hi: allowMissingColumn(hindiNameCellSchema),
  /** Empty for a state-wide holiday. */
  district_code: allowMissingColumn(codeCellSchema),
});
export type HolidayRow = z.output<typeof holidayRowSchema>;
