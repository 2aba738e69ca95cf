import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {Chip} from '../../../components/Chip';
import {spacing} from '../../../theme/tokens';
import {usePlaceShortcuts} from '../places/usePlaceShortcuts';
import {useDraftForm} from '../RequestDraftContext';

export function DestinationShortcuts() {
  const {t} = useTranslation();
  const form = useDraftForm();
  const {saved, recent} = usePlaceShortcuts();
  const shortcuts = [...saved, ...recent];
  if (shortcuts.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {shortcuts.map(({key, title, icon, place}) => (
        <Chip
          key={key}
          icon={icon}
          label={title}
          accessibilityLabel={t('rider.home.goTo', {place: title})}
          onPress={() => form.setValue('drop', place)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
