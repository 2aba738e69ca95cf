import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {getErrorCode} from '../../../api/ApiError';
import {useSendOffer, type OfferForm} from '../../../api/driverOffers';
import {useDriverSettings} from '../../../api/driverSettings';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {LIMITS} from '../../../lib/limits';
import {parseEta, readCents} from '../../../lib/offerInput';
import {useIsOnline} from '../../../socket/SocketProvider';
import {FeeBreakdown} from '../components/FeeBreakdown';
import {PriceField} from '../components/PriceField';
import {EtaField} from './EtaField';
import {OfferVehicleField} from './OfferVehicleField';
import {RequestSummary} from './RequestSummary';

export interface OfferValues {
  price: string;
  eta: string;
  /** Undefined until the driver picks another vehicle than the current one. */
  vehicleId?: string;
}

export function OfferEditor({
  form,
  header,
}: {
  form: OfferForm;
  header: ReactNode;
}) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const isOnline = useIsOnline();
  const isNarrowScreen = useIsNarrowScreen();
  const {formatPrice} = useFormatter();
  const {data: settings} = useDriverSettings();
  const {request, suitableVehicleIds, suggestedPriceCents} = form;
  const offer = useSendOffer(request.id);
  const {control, handleSubmit, setError, setValue} =
    useFormContext<OfferValues>();
  const [price, eta, vehicleId] = useWatch({
    control,
    name: ['price', 'eta', 'vehicleId'],
  });

  const priceCents = readCents(price, LIMITS.priceCents);
  const etaMin = parseEta(eta);
  const vehicles =
    settings?.vehicles.filter(({id}) => suitableVehicleIds.includes(id)) ?? [];
  const vehicle =
    vehicles.find(({id}) => id === (vehicleId ?? settings?.vehicleId)) ??
    vehicles[0];

  function showFieldError(error: Error): void {
    if (getErrorCode(error) === 'eta_too_long') {
      offer.reset();
      setError('eta', {message: t('errors.eta_too_long')});
    }
  }

  const submitOffer = handleSubmit(() => {
    if (vehicle && priceCents && etaMin) {
      Keyboard.dismiss();
      offer.mutate(
        {vehicleId: vehicle.id, priceCents, etaMin},
        {onSuccess: () => haptics.trigger('success'), onError: showFieldError},
      );
    }
  });

  function getPriceHint(): string | undefined {
    if (priceCents === request.previousPriceCents) {
      return t('driver.offer.previousPrice');
    }
    return priceCents === suggestedPriceCents
      ? t('driver.offer.tariffPrice')
      : undefined;
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice
            error={offer.error}
            onRetry={isOnline ? submitOffer : undefined}
          />
          {/* Enlarged text pushes the prefilled price out of view. */}
          {isNarrowScreen && priceCents !== undefined && (
            <Text variant="heading" align="center" maxFontSizeMultiplier={1.2}>
              {formatPrice(priceCents)}
            </Text>
          )}
          <Button
            label={t('driver.offer.send')}
            disabled={!isOnline || !vehicle}
            isLoading={offer.isPending}
            onPress={() => submitOffer()}
          />
        </>
      }>
      <RequestSummary request={request} />
      <PriceField
        label={t('driver.offer.price')}
        range={LIMITS.priceCents}
        hint={getPriceHint()}
      />
      <Column gap="sm">
        <EtaField
          suggestedEtaMin={form.suggestedEtaMin}
          isScheduled={request.pickupTime !== null}
        />
        <FeeBreakdown priceCents={priceCents} />
        <OfferVehicleField
          vehicles={vehicles}
          vehicle={vehicle}
          onChange={id => setValue('vehicleId', id)}
        />
      </Column>
    </Screen>
  );
}
