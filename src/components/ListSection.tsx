import {Children, Fragment, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {Card, Divider} from './Card';
import {Column} from './Layout';
import {SectionTitle} from './ListRow';

/** A card of divided rows, under an optional uppercase title. */
export function ListSection({
  title,
  children,
}: PropsWithChildren<{title?: string}>) {
  return (
    <Column>
      {title && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.md},
});
