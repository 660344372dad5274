import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import ChoiceField from '../../../../components/form/ChoiceField';
import { formatMoney } from '../../../../i18n/format';

const PlanField = ({ form, plans }) => {
  const { t } = useTranslation();
  const { setValue } = form;

  useEffect(() => {
    if (plans.length === 1) setValue('planId', plans[0].id);
  }, [plans, setValue]);

  const options = plans.map(({ id, kind, price, currency, durationDays }) => ({
    value: id,
    title: t(`common.planKinds.${kind}`),
    description: `${formatMoney(price, currency)} · ${t('common.days', { count: durationDays })}`,
  }));

  return <ChoiceField form={form} name="planId" label={t('rider.plan')} options={options} />;
};

export default PlanField;
