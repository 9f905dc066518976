import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Emblem } from '../../components/Emblem';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../theme';

const EMBLEM_SIZE = 96;

const SECTION_ICONS = {
  server: 'server-outline',
  visibility: 'eye-outline',
  device: 'phone-portrait-outline',
  transient: 'swap-horizontal-outline',
  control: 'key-outline',
  respect: 'heart-outline',
  purpose: 'book-outline',
  parts: 'checkmark-done-outline',
  report: 'flag-outline',
};

export function PolicyContent({ policy, icon }) {
  return (
    <>
      <View style={styles.introduction}>
        <Emblem icon={icon} size={EMBLEM_SIZE} />
        <AppText variant="row" align="center">
          {policy.summary}
        </AppText>
      </View>
      {policy.sections.map(({ id, title, paragraphs }) => (
        <Card key={id}>
          <View style={styles.heading}>
            <IconTile icon={SECTION_ICONS[id]} />
            <AppText variant="header" role="heading" style={styles.title}>
              {title}
            </AppText>
          </View>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
