import {useTranslation} from 'react-i18next';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';

export function useCopyText(): (text: string) => void {
  const {t} = useTranslation();
  const {system, haptics} = useServices();
  const showToast = useToast();
  return text => {
    system.copyText(text);
    haptics.trigger('selection');
    showToast(t('company.copied'), 'success');
  };
}
