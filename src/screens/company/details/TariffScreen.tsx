import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCompany, useUpdateCompany} from '../../../api/companies';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/Button';
import {FormField} from '../../../components/FormField';
import {FormScreen} from '../../../components/FormScreen';
import {Notice} from '../../../components/Notice';
import {QueryScreen} from '../../../components/QueryScreen';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useFormatter} from '../../../hooks/useFormatter';
import {LIMITS} from '../../../lib/limits';
import {parsePrice} from '../../../lib/price';

type Tariff = Schemas['Tariff'];
type Rate = keyof Tariff;

const RATE_FIELDS = [
  {rate: 'baseCents', icon: 'flag-outline'},
  {rate: 'perKmCents', icon: 'git-commit-outline'},
  {rate: 'perMinuteCents', icon: 'time-outline'},
  {rate: 'minimumCents', icon: 'pricetag-outline'},
] as const;

function mapRates<Value>(getValue: (rate: Rate) => Value): Record<Rate, Value> {
  return {
    baseCents: getValue('baseCents'),
    perKmCents: getValue('perKmCents'),
    perMinuteCents: getValue('perMinuteCents'),
    minimumCents: getValue('minimumCents'),
  };
}

/** A blank rate is zero. */
function convertToCents(text: string): number {
  const price = parsePrice(text);
  return 'cents' in price ? price.cents : 0;
}

function TariffForm({tariff}: {tariff: Tariff | null}) {
  const {t} = useTranslation();
  const {formatPrice, formatPriceInput} = useFormatter();
  const form = useForm({
    defaultValues: mapRates(rate =>
      tariff ? formatPriceInput(tariff[rate]) : '',
    ),
  });
  const update = useUpdateCompany();
  const submission = useFormSubmit(form, update, values => {
    const rates = mapRates(rate => convertToCents(values[rate]));
    return {tariff: Object.values(rates).some(Boolean) ? rates : null};
  });

  function findRateError(text: string): string | undefined {
    const price = parsePrice(text);
    if ('error' in price) {
      return price.error === 'empty'
        ? undefined
        : t(`common.price.${price.error}`);
    }
    const {max} = LIMITS.tariffCents;
    return price.cents > max
      ? t('company.tariff.tooHigh', {max: formatPrice(max)})
      : undefined;
  }

  // Submitting blank rates lets the form's retry button repeat the removal.
  function removeTariff(): void {
    form.reset(mapRates(() => ''));
    submission.submit();
  }

  return (
    <FormScreen title={t('company.tariff.title')} submission={submission}>
      <Notice icon="flash-outline" message={t('company.tariff.body')} />
      {RATE_FIELDS.map(({rate, icon}) => (
        <FormField
          key={rate}
          control={form.control}
          name={rate}
          icon={icon}
          label={t(`company.tariff.rate.${rate}`)}
          placeholder="0"
          inputMode="decimal"
          returnKeyType="done"
          validate={findRateError}
        />
      ))}
      {tariff && (
        <Button
          variant="dangerLink"
          label={t('company.tariff.remove')}
          disabled={update.isPending}
          onPress={removeTariff}
        />
      )}
    </FormScreen>
  );
}

export function TariffScreen() {
  const {t} = useTranslation();
  return (
    <QueryScreen query={useCompany()} title={t('company.tariff.title')}>
      {company => <TariffForm tariff={company.tariff} />}
    </QueryScreen>
  );
}
