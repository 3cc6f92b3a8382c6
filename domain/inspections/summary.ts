import type { LocalizedText } from '../language';
import type { Inspection, InspectionItem } from './inspection';

const MOST_FAILED_QUESTION_COUNT = 5;

interface AnsweredSection {
  title: LocalizedText;
  items: InspectionItem[];
}

/** The wording and photo are those of the latest no. */
export interface FailedQuestion extends InspectionItem {
  failedCount: number;
  askedCount: number;
}

export function isPositionSuspect({ positionCheck }: Inspection): boolean {
  return positionCheck === 'offSite' || positionCheck === 'mocked';
}

export function listFailedItems(items: InspectionItem[]): InspectionItem[] {
  return items.filter((item) => !item.answer);
}

/** Splits `items`, which are in checklist order, wherever the section title changes. */
export function groupItemsBySection(items: InspectionItem[]): AnsweredSection[] {
  const sections: AnsweredSection[] = [];
  for (const item of items) {
    const lastSection = sections.at(-1);
    if (lastSection?.title.en === item.sectionTitle.en) lastSection.items.push(item);
    else sections.push({ title: item.sectionTitle, items: [item] });
  }
  return sections;
}

/** Returns the five questions with the most no answers; of two with as many, the one asked less often comes first. */
export function listMostFailedQuestions(newestFirst: Pick<Inspection, 'items'>[]): FailedQuestion[] {
  const items = newestFirst.flatMap((inspection) => inspection.items);
  const questionIds = new Set(items.map((item) => item.questionId));

  return [...questionIds]
    .flatMap((questionId) => {
      const askedItems = items.filter((item) => item.questionId === questionId);
      const failedItems = listFailedItems(askedItems);
      const [latestFailure] = failedItems;
      return latestFailure ? { ...latestFailure, failedCount: failedItems.length, askedCount: askedItems.length } : [];
    })
    .sort((first, second) => second.failedCount - first.failedCount || first.askedCount - second.askedCount)
    .slice(0, MOST_FAILED_QUESTION_COUNT);
}
