import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMe} from '../../../api/me';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {radii, spacing} from '../../../theme/tokens';

export interface Figure {
  label: string;
  /** Undefined until it has loaded. */
  value: string | number | undefined;
}

/** The role's `figures`, and then the year in which the user joined. */
export function FigureTiles({figures}: {figures: Figure[]}) {
  const {t} = useTranslation();
  const {formatPattern} = useFormatter();
  const joined = {
    label: t('account.profile.memberSince'),
    value: formatPattern(useMe().createdAt, 'YYYY'),
  };
  return (
    <Row align="stretch">
      {[...figures, joined].map(({label, value}) => (
        <Card key={label} variant="inset" style={styles.tile}>
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {value ?? '–'}
          </Text>
          <Text
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
});
