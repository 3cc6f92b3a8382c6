import type { IconName } from '@/components/ui/Icon';
import type { StatusAppearance } from '@/components/ui/StatusChip';
import type { EligibilityAssessment, RuleAssessment } from '@/domain/schemes/assessEligibility';
import type { Scheme } from '@/domain/schemes/scheme';

export const SCHEME_ICONS: Record<Scheme['category'], IconName> = {
  sanitation: 'toilet',
  organicWaste: 'cow',
  water: 'water-pump',
  housing: 'home-outline',
  fuel: 'gas-cylinder',
  health: 'hospital-box-outline',
  other: 'hand-heart-outline',
};

export const ELIGIBILITY_APPEARANCES: Record<EligibilityAssessment['status'], StatusAppearance> = {
  matches: { tone: 'success', icon: 'check' },
  everyone: { tone: 'success', icon: 'check' },
  mayApply: { tone: 'neutral', icon: 'help-circle-outline' },
  noMatch: { tone: 'warning', icon: 'minus-circle-outline' },
};

export const RULE_APPEARANCES: Record<RuleAssessment['status'], StatusAppearance> = {
  met: ELIGIBILITY_APPEARANCES.matches,
  unanswered: ELIGIBILITY_APPEARANCES.mayApply,
  unmet: ELIGIBILITY_APPEARANCES.noMatch,
};
