import { min } from 'date-fns/min';

import type { ComplaintStatus, ComplaintType } from '@/domain/complaints/complaint';
import { addDaysToInstant, getCalendarDate, getCalendarMonth, getStartOfDate } from '@/domain/time';

import { MOHI_GP_ID } from '../sampleAreas';
import { STALLED_COMPLAINTS } from './gpProfiles';
import type { HistoryGp } from './historyGp';
import { listRecentMonths, moveIntoDaytime, pickInstant } from './instants';
import type { PhotoUrls } from './photos';
import { planComplaint } from './planComplaint';
import { planReopening, planResolution, type PlannedStep } from './planSteps';
import type { Random } from './random';
import { CONCERN_NOTES } from './sampleNotes';
import { simulateComplaint, type ComplaintHistory } from './simulateComplaint';

const MONTH_COUNT = 12;
const FINAL_STATUSES: ComplaintStatus[] = ['closed', 'rejected', 'withdrawn'];
const STALLED_STEP_DELAY_DAYS = 0.4;

/** From January to December: drains overflow in the monsoon, and houses are cleared out before Diwali. */
const SEASON_FACTORS = [1, 0.9, 1, 0.9, 0.8, 1, 1.5, 1.7, 1.3, 1.3, 1, 1];

function getMonthFactor(month: string, monthIndex: number, now: Date): number {
  const adoptionFactor = 0.5 + monthIndex / (2 * MONTH_COUNT);
  // The floor keeps the dashboards from being empty at the start of a month.
  const elapsedFactor = month === getCalendarMonth(now) ? Math.max(0.7, Number(getCalendarDate(now).slice(8)) / 30) : 1;
  return adoptionFactor * elapsedFactor * (SEASON_FACTORS[Number(month.slice(5)) - 1] ?? 1);
}

function planStalledSteps(type: ComplaintType, stepCount: number): PlannedStep[] {
  const reopenings = CONCERN_NOTES.flatMap((note) => planReopening(type, STALLED_STEP_DELAY_DAYS, note));
  return [...planResolution(type, STALLED_STEP_DELAY_DAYS), ...reopenings].slice(0, stepCount);
}

function isFinishedBeforeToday({ complaint }: ComplaintHistory, now: Date): boolean {
  return FINAL_STATUSES.includes(complaint.status) && complaint.updatedAt < getStartOfDate(getCalendarDate(now));
}

export function generateComplaints(
  random: Random,
  historyGp: HistoryGp,
  photoUrls: PhotoUrls,
  now: Date,
): ComplaintHistory[] {
  const { gp, vdo, supervisor, quality, monthlyComplaintCount } = historyGp;

  function generateComplaint(createdAt: string, stalledStepCount?: number): ComplaintHistory {
    const plan = planComplaint(random, gp, quality);
    const steps = stalledStepCount === undefined ? plan.steps : planStalledSteps(plan.type, stalledStepCount);
    const typePhotoUrls = { dirty: photoUrls[`${plan.type}-dirty`], clean: photoUrls[`${plan.type}-clean`] };
    return simulateComplaint(
      { ...plan, steps, gp, vdoId: vdo.id, supervisor, photoUrls: typePhotoUrls, createdAt },
      now,
    );
  }

  const histories = listRecentMonths(MONTH_COUNT, now).flatMap((month, monthIndex) => {
    const length = Math.round(
      monthlyComplaintCount * getMonthFactor(month, monthIndex, now) * random.getNumber(0.8, 1.2),
    );
    return Array.from({ length }, () => generateComplaint(pickInstant(random, month, now)));
  });
  // Mohi's open work is what the test logins see, and seedComplaints provides it.
  if (gp.id === MOHI_GP_ID) return histories.filter((history) => isFinishedBeforeToday(history, now));

  const stalledHistories = STALLED_COMPLAINTS.filter(({ gpId }) => gpId === gp.id).map(({ ageDays, stepCount }) =>
    generateComplaint(moveIntoDaytime(addDaysToInstant(now, -ageDays)), stepCount),
  );
  // A complaint from the first day is the earliest that can be late, which makes this month's rates differ.
  const currentMonth = getCalendarMonth(now);
  const firstDayEnd = min([now, getStartOfDate(`${currentMonth}-02`)]);
  return [...histories, ...stalledHistories, generateComplaint(pickInstant(random, currentMonth, firstDayEnd))];
}
