import { useDraft } from '../../state/drafts/drafts';
import { nextStepOf } from '../../state/subscriptionRules';
import { useToday } from '../../state/subscriptions';

export const useNextStep = (subscription) => {
  const today = useToday();
  const draft = useDraft(subscription.id);
  return nextStepOf(subscription, { today, hasDraft: Boolean(draft) });
};
