import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useChangeTripStatus} from '../api/trips';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {CANCELLATIONS} from '../lib/cancellations';
import {LIMITS} from '../lib/limits';
import type {StatusTap} from '../lib/statusTaps';
import type {Trip} from '../lib/trips';
import {Button} from './Button';
import {FormField} from './FormField';
import {Column} from './Layout';
import {ChoiceRow} from './ListRow';
import {ErrorNotice, Notice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface CancellationForm {
  reason: (typeof CANCELLATIONS)[Trip['audience']]['reasons'][number];
  details: string;
}

interface CancellationSheetProps {
  isVisible: boolean;
  trip: Trip;
  /** Receives the cancellation instead of the server. A driver's goes through the status queue. */
  onEnqueue?: (body: StatusTap['body']) => void;
  onClose: () => void;
}

export function CancellationSheet({
  isVisible,
  trip,
  onEnqueue,
  onClose,
}: CancellationSheetProps) {
  const {t} = useTranslation();
  const {status, reasons} = CANCELLATIONS[trip.audience];
  const cancellation = useChangeTripStatus(trip.id);
  const {control, handleSubmit} = useForm<CancellationForm>({
    defaultValues: {details: ''},
    shouldFocusError: false,
  });
  const {field, fieldState} = useController({
    control,
    name: 'reason',
    rules: {required: t('errors.reason_required')},
  });
  useAnnouncement(fieldState.error?.message);

  const submitCancellation = handleSubmit(({reason, details}) => {
    const body = {
      status,
      expectedStatus: trip.status,
      reason:
        reason === 'other' ? details : t(`trips.cancel.reasons.${reason}`),
    };
    if (onEnqueue) {
      onEnqueue(body);
    } else {
      cancellation.mutate(body, {onSuccess: onClose});
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('trips.cancel.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice
            error={cancellation.error}
            onRetry={submitCancellation}
          />
          <Button
            variant="danger"
            label={t('trips.cancel.confirm')}
            isLoading={cancellation.isPending}
            onPress={() => submitCancellation()}
          />
        </>
      }>
      {trip.audience === 'rider' && trip.status === 'arrived' ? (
        <Notice
          tone="warning"
          icon="warning-outline"
          title={t('trips.cancel.arrivedTitle')}
          message={t('trips.cancel.arrivedBody')}
        />
      ) : (
        <Text color="secondary">{t(`trips.cancel.body.${trip.audience}`)}</Text>
      )}
      <Column role="radiogroup" aria-label={t('trips.cancel.reason')}>
        {reasons.map(reason => (
          <ChoiceRow
            key={reason}
            title={t(`trips.cancel.reasons.${reason}`)}
            isChecked={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Column>
      {fieldState.error && (
        <Text color="error" role="alert">
          {fieldState.error.message}
        </Text>
      )}
      {field.value === 'other' && (
        <FormField
          control={control}
          name="details"
          label={t('trips.cancel.details')}
          characterLimit={LIMITS.reasonLength}
          isRequired
          multiline
          autoFocus
        />
      )}
    </Sheet>
  );
}
