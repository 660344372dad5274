import { useToday } from '../../state/clock';
import { useDraft } from '../../state/drafts/drafts';
import { nextStepOf } from '../../state/subscriptionRules';

export const useNextStep = (subscription) => {
  const today = useToday();
  const draft = useDraft(subscription.id);
  return nextStepOf(subscription, { today, hasDraft: Boolean(draft) });
};
