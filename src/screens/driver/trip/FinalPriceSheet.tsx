import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {readCents} from '../../../lib/offerInput';
import {FeeBreakdown} from '../components/FeeBreakdown';
import {PriceField} from '../components/PriceField';

interface FinalPriceSheetProps {
  offerCents: number;
  onComplete: (finalPriceCents: number) => void;
  onClose: () => void;
}

export function FinalPriceSheet({
  offerCents,
  onComplete,
  onClose,
}: FinalPriceSheetProps) {
  const {t} = useTranslation();
  const {formatPrice, formatPriceInput} = useFormatter();
  const form = useForm({defaultValues: {price: formatPriceInput(offerCents)}});
  const range = {min: 1, max: offerCents};
  const price = useWatch({control: form.control, name: 'price'});
  const cents = readCents(price, range);
  const submitPrice = form.handleSubmit(() => cents && onComplete(cents));

  return (
    <Sheet
      isVisible
      title={t('driver.finalPrice.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('driver.finalPrice.submit')}
          onPress={() => submitPrice()}
        />
      }>
      <Text color="secondary">
        {t('driver.finalPrice.body', {price: formatPrice(offerCents)})}
      </Text>
      <FormProvider {...form}>
        <PriceField
          label={t('driver.finalPrice.label')}
          range={range}
          tooHighMessage={t('errors.final_price_exceeds_offer')}
        />
      </FormProvider>
      <FeeBreakdown priceCents={cents} />
    </Sheet>
  );
}
