import type { BuilderData, BuilderDraft, TransferPlan } from './plan-transfer';

export interface SectionProps {
  draft: BuilderDraft;
  change: (changes: Partial<BuilderDraft>) => void;
  data: BuilderData;
  plan: TransferPlan;
}
