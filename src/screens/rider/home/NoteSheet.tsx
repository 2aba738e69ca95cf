import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormField} from '../../../components/FormField';
import {Sheet} from '../../../components/Sheet';
import {LIMITS} from '../../../lib/limits';
import {useDraftForm} from '../RequestDraftContext';

/** Stays open while the note is too long, so that the request form always holds a valid one. */
export function NoteSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useDraftForm();
  const closeIfValid = () => handleSubmit(onClose)();
  return (
    <Sheet
      isVisible
      title={t('rider.note.title')}
      onClose={closeIfValid}
      footer={<Button label={t('common.done')} onPress={closeIfValid} />}>
      <FormField
        control={control}
        name="notes"
        label={t('rider.note.title')}
        isLabelHidden
        placeholder={t('rider.note.placeholder')}
        hint={t('rider.note.hint')}
        characterLimit={LIMITS.notesLength}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
