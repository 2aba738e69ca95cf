import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components/Chip';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {useFormatter} from '../../../hooks/useFormatter';
import {LIMITS} from '../../../lib/limits';
import {getEtaOptions, parseEta} from '../../../lib/offerInput';

const OTHER_OPTION = 'other';

interface EtaFieldProps {
  suggestedEtaMin: number;
  isScheduled: boolean;
}

/** The `eta` field of the surrounding form. */
export function EtaField({suggestedEtaMin, isScheduled}: EtaFieldProps) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  const {field, fieldState} = useController<{eta: string}>({
    name: 'eta',
    rules: {
      validate: text =>
        parseEta(text) !== undefined ||
        t('driver.offer.etaInvalid', LIMITS.etaMin),
    },
  });
  const [hasChosenOther, setHasChosenOther] = useState(false);
  // A refetch may change the suggestion, which must not move the chips.
  const [minuteOptions] = useState(() => getEtaOptions(suggestedEtaMin));
  const isOther =
    hasChosenOther ||
    fieldState.invalid ||
    !minuteOptions.includes(Number(field.value));

  function selectOption(option: string): void {
    setHasChosenOther(option === OTHER_OPTION);
    if (option !== OTHER_OPTION) {
      field.onChange(option);
    }
  }

  return (
    <Column gap="xs">
      <Text variant="label">
        {t(isScheduled ? 'driver.offer.etaScheduled' : 'driver.offer.eta')}
      </Text>
      <ChipGroup
        options={[
          ...minuteOptions.map(minutes => ({
            value: String(minutes),
            label: formatDuration(minutes),
          })),
          {value: OTHER_OPTION, label: t('driver.offer.etaOther')},
        ]}
        value={isOther ? OTHER_OPTION : field.value}
        onChange={selectOption}
      />
      {isOther && (
        <TextField
          ref={field.ref}
          label={t('driver.offer.etaMinutes')}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setHasChosenOther(true)}
          error={fieldState.error?.message}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          autoFocus={hasChosenOther}
        />
      )}
    </Column>
  );
}
